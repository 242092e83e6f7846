import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Sheet } from '../../../components/Sheet';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  hasChanges: boolean;
  /** Names what closing the sheet would lose. */
  discardMessage: string;
  onClose(): void;
}

/**
 * A sheet that asks before its changes are discarded. A swipe cannot be vetoed, so the children are
 * unmounted during the question, and their values must be held by the parent's form.
 */
export function FormSheet({
  title,
  hasChanges,
  discardMessage,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) {
    return (
      <ConfirmSheet
        title="Discard your changes?"
        message={discardMessage}
        cancelLabel="Keep editing"
        confirmLabel="Discard changes"
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet title={title} onClose={hasChanges ? () => setIsConfirming(true) : onClose}>
      {children}
    </Sheet>
  );
}
