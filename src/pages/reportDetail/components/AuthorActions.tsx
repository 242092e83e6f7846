import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Column } from '../../../components/Layout';
import { FOOTER_BUTTON } from '../../../components/Screen';
import { STATUS_BADGES } from '../../../components/StatusBadge';
import { listPhotoIds, type LocalReport } from '../../../domain/report';
import { formatCount } from '../../../domain/text';
import { useOutboxChange } from '../../../hooks/useOutboxChange';
import { useUserSession } from '../../../services/contexts';
import { showToast } from '../../../services/showToast';

export function AuthorActions({ report }: { report: LocalReport }): ReactNode {
  const navigation = useNavigation();
  const { outbox } = useUserSession();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [deleteReport, isDeleting] = useOutboxChange(async () => {
    await outbox.enqueueDelete(report);
    navigation.goBack();
    showToast({ kind: 'success', title: 'Report deleted' });
  });

  if (report.status !== 'open') {
    return (
      <Column isFlexible>
        <Banner
          icon={Lock}
          tone="gray"
          message={`Read-only: a reviewer set this report to ${STATUS_BADGES[report.status].label}.`}
        />
      </Column>
    );
  }
  const photoCount = listPhotoIds(report.values).length;
  const photosText = photoCount > 0 ? ` and its ${formatCount(photoCount, 'photo')}` : '';
  return (
    <>
      <Button
        label="Delete"
        icon={Trash}
        variant="destructive"
        onPress={() => setIsConfirmingDelete(true)}
      />
      <Button
        label="Edit"
        icon={Edit2}
        style={FOOTER_BUTTON}
        onPress={() => navigation.navigate('EditReport', { report })}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this report?"
          message={`The ${report.moduleName} report${photosText} will be deleted for everyone.`}
          confirmLabel="Delete report"
          isBusy={isDeleting}
          onConfirm={deleteReport}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
