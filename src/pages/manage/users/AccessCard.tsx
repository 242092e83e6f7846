import type { ReactNode } from 'react';
import type { AdminUser } from '../../../api/generatedApi';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Layout';
import { DeactivateRow, PasswordLinkRow, ReactivateRow, SignOutEverywhereRow } from './accessRows';
import { canSignIn } from './UserBadge';

export function AccessCard({ user }: { user: AdminUser }): ReactNode {
  if (!user.active) {
    return (
      <Card isList>
        <ReactivateRow user={user} />
      </Card>
    );
  }
  return (
    <Card isList>
      <PasswordLinkRow user={user} />
      <Divider />
      {canSignIn(user) && (
        <>
          <SignOutEverywhereRow user={user} />
          <Divider />
        </>
      )}
      <DeactivateRow user={user} />
    </Card>
  );
}
