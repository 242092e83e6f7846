import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { showToast } from '../../../services/showToast';
import { findServerError } from '../formErrors';

interface ConfirmRequestSheetProps {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  successTitle: string;
  sendRequest(): Promise<{ error?: unknown }>;
  /** Defaults to `onClose`. */
  onSuccess?(): void;
  onClose(): void;
}

/** Confirms a destructive request and sends it. After a failure it stays open and says why. */
export function ConfirmRequestSheet({
  successTitle,
  sendRequest,
  onClose,
  onSuccess = onClose,
  ...textProps
}: ConfirmRequestSheetProps): ReactNode {
  const [error, setError] = useState<unknown>();
  const [confirmRequest, isSending] = useAsyncAction(async () => {
    const result = await sendRequest();
    setError(result.error);
    if (!result.error) {
      onSuccess();
      showToast({ kind: 'success', title: successTitle });
    }
  });
  const validationMessage = findServerError(error);
  const banner = validationMessage ? (
    <Banner tone="red" message={validationMessage} />
  ) : (
    <RequestErrorBanner error={error} />
  );
  return (
    <ConfirmSheet
      {...textProps}
      banner={banner}
      isBusy={isSending}
      onConfirm={confirmRequest}
      onCancel={onClose}
    />
  );
}
