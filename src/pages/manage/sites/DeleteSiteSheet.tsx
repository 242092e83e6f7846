import type { ReactNode } from 'react';
import { api } from '../../../api/api';
import type { Site } from '../../../api/generatedApi';
import { ConfirmRequestSheet } from '../components/ConfirmRequestSheet';
import { ignoreNotFound } from '../formErrors';
import { describeAffectedUsers } from './siteText';

interface DeleteSiteSheetProps {
  site: Site;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteSiteSheet({ site, onDeleted, onCancel }: DeleteSiteSheetProps): ReactNode {
  const { data: users } = api.useListUsersQuery();
  const [deleteSite] = api.useDeleteSiteMutation();
  return (
    <ConfirmRequestSheet
      title={`Delete “${site.name}”?`}
      message={`${describeAffectedUsers(site.id, users)} Its reports stay readable to admins only.`}
      confirmLabel="Delete site"
      successTitle="Site deleted"
      sendRequest={() => deleteSite({ id: site.id }).then(ignoreNotFound)}
      onSuccess={onDeleted}
      onClose={onCancel}
    />
  );
}
