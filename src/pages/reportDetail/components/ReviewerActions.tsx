import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import Message from 'iconsax-react-nativejs/dist/cjs/Message';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { FOOTER_BUTTON } from '../../../components/Screen';
import type { LocalReport } from '../../../domain/report';
import { useBootstrap } from '../../../services/contexts';
import { ACTION_BY_TARGET_STATUS } from '../statusActions';
import { ReviewSheet, type Review } from './ReviewSheet';

export function ReviewerActions({ report }: { report: LocalReport }): ReactNode {
  const targetStatuses = useBootstrap().statusTransitions[report.status];
  const commentForm = useForm({ defaultValues: { comment: '' } });
  const [review, setReview] = useState<Review | null>(null);

  const [firstTarget, secondTarget] = targetStatuses;
  const onlyAction =
    firstTarget && !secondTarget ? ACTION_BY_TARGET_STATUS[firstTarget] : undefined;
  return (
    <>
      {!firstTarget && (
        <Row gap={6} style={{ width: '100%' }}>
          <Icon icon={Lock} tone="secondary" size={16} isBold />
          <AppText variant="caption" tone="secondary">
            Only an administrator can reopen this report.
          </AppText>
        </Row>
      )}
      <Button
        label="Comment"
        icon={Message}
        variant="secondary"
        style={FOOTER_BUTTON}
        onPress={() => setReview({ report, targetStatuses: [] })}
      />
      <Button
        label={onlyAction?.shortLabel ?? 'Change status'}
        icon={onlyAction?.icon}
        isIconBold
        isDisabled={!firstTarget}
        style={FOOTER_BUTTON}
        onPress={() => setReview({ report, targetStatuses })}
      />
      {review && (
        <ReviewSheet {...review} commentForm={commentForm} onClose={() => setReview(null)} />
      )}
    </>
  );
}
