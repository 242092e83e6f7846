import Gallery from 'iconsax-react-nativejs/dist/cjs/Gallery';
import InfoCircle from 'iconsax-react-nativejs/dist/cjs/InfoCircle';
import type { ReactNode } from 'react';
import { useOutboxChange } from '../../hooks/useOutboxChange';
import type { SyncStatus } from '../../hooks/useSyncStatus';
import { useUserSession } from '../../services/contexts';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';

/** The upload progress of a report, or its failure with Retry. */
export function SyncDetails({
  reportId,
  status,
}: {
  reportId: string;
  status: SyncStatus;
}): ReactNode {
  const { tones } = useTheme();
  const { outbox } = useUserSession();
  const [retryReport] = useOutboxChange(() => outbox.retryReport(reportId));

  if (status.state === 'syncing' && status.photoNumber) {
    return (
      <Row gap={SPACING.small} style={{ paddingBottom: SPACING.gap }}>
        <Icon icon={Gallery} tone="blue" size={16} isBold />
        <AppText variant="label" tone="blue">
          Photo {status.photoNumber} of {status.photoCount}
        </AppText>
        <Column isFlexible>
          <ProgressBar fraction={status.fraction} color={tones.blue.text} />
        </Column>
      </Row>
    );
  }
  if (status.state !== 'failed') {
    return null;
  }
  return (
    <Row gap={SPACING.small} style={{ paddingBottom: SPACING.gap }}>
      <Icon icon={InfoCircle} tone="red" size={16} isBold />
      <AppText variant="label" tone="red" style={{ flex: 1 }}>
        {status.reason}
      </AppText>
      {!status.isDismissible && (
        <Button label="Retry" variant="destructive" isCompact onPress={retryReport} />
      )}
    </Row>
  );
}
