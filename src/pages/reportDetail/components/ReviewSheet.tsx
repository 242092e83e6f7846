import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { ReportStatus } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { Row } from '../../../components/Layout';
import { OptionCard } from '../../../components/OptionCard';
import { Sheet } from '../../../components/Sheet';
import { STATUS_BADGES, StatusBadge } from '../../../components/StatusBadge';
import { MAX_COMMENT_LENGTH, type LocalReport } from '../../../domain/report';
import { findLengthError, normalizeText } from '../../../domain/text';
import { useOutboxChange } from '../../../hooks/useOutboxChange';
import { useUserSession } from '../../../services/contexts';
import { playSuccessHaptic } from '../../../services/haptics';
import { SPACING } from '../../../theme/tokens';
import { ACTION_BY_TARGET_STATUS } from '../statusActions';

export interface Review {
  /** The report as it was when the sheet opened, so that a later change by someone else conflicts. */
  report: LocalReport;
  /** Empty for a comment without a status change. */
  targetStatuses: ReportStatus[];
}

interface ReviewSheetProps extends Review {
  /** It outlives the sheet, so that closing the sheet loses no typed comment. */
  commentForm: UseFormReturn<{ comment: string }>;
  onClose(): void;
}

export function ReviewSheet({
  report,
  targetStatuses,
  commentForm,
  onClose,
}: ReviewSheetProps): ReactNode {
  const { outbox } = useUserSession();
  const { control, handleSubmit, reset } = commentForm;
  const [targetStatus, setTargetStatus] = useState(targetStatuses[0]);

  function findCommentError(comment: string): string | undefined {
    const isMissing = !targetStatus && !normalizeText(comment);
    return isMissing ? 'Write a comment' : findLengthError(comment, MAX_COMMENT_LENGTH);
  }

  async function enqueueReview({ comment }: { comment: string }): Promise<void> {
    const text = normalizeText(comment);
    await (targetStatus
      ? outbox.enqueueStatusChange(report, targetStatus, text)
      : outbox.enqueueComment(report, text));
    playSuccessHaptic();
    reset();
    onClose();
  }

  const [saveReview, isSaving] = useOutboxChange(handleSubmit(enqueueReview));
  return (
    <Sheet title={targetStatus ? 'Change status' : 'Add a comment'} onClose={onClose}>
      {targetStatus && (
        <Row gap={SPACING.small}>
          <AppText tone="secondary">Now</AppText>
          <StatusBadge status={report.status} />
        </Row>
      )}
      {targetStatuses.map((status) => (
        <OptionCard
          key={status}
          label={STATUS_BADGES[status].label}
          tone={STATUS_BADGES[status].tone}
          icon={ACTION_BY_TARGET_STATUS[status].icon}
          description={ACTION_BY_TARGET_STATUS[status].description}
          isSelected={status === targetStatus}
          onPress={() => setTargetStatus(status)}
        />
      ))}
      <FormTextField
        control={control}
        name="comment"
        label="Comment"
        hint={targetStatus && 'Optional'}
        multiline
        autoFocus={!targetStatus}
        findError={findCommentError}
      />
      <Button
        label={targetStatus ? ACTION_BY_TARGET_STATUS[targetStatus].confirmLabel : 'Add comment'}
        isBusy={isSaving}
        onPress={saveReview}
      />
    </Sheet>
  );
}
