import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Leaves the screen without asking. */
  isSaved: boolean;
}

/** Asks before a screen with unsaved changes is left, by any button or gesture. */
export function UnsavedChangesGuard({ hasChanges, isSaved }: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you changed on this screen has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard changes"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
