import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconWell } from './IconWell';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  /** Names what will be lost. */
  message: string;
  /** Shown below the message, such as the reason for a failure. */
  banner?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Confirms a destructive action. Children, such as a safer alternative, go between the buttons. */
export function ConfirmSheet({
  title,
  message,
  banner,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      leading={<IconWell icon={Warning2} tone="red" size={56} />}
      onClose={onCancel}
    >
      <AppText tone="secondary">{message}</AppText>
      {banner}
      <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
      {children}
      <Button label={confirmLabel} variant="destructive" isBusy={isBusy} onPress={onConfirm} />
    </Sheet>
  );
}
