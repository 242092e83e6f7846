import Logout from 'iconsax-react-nativejs/dist/cjs/Logout';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconWell } from '../../../components/IconWell';
import { ListRow } from '../../../components/ListRow';
import { formatCount } from '../../../domain/text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { useAppSelector } from '../../../redux/hooks';
import { selectOutboxSummary } from '../../../redux/outboxSelectors';
import type { AppState } from '../../../redux/store';
import { useRuntime, useUserSession } from '../../../services/contexts';
import { useTheme } from '../../../theme/useTheme';

/** On a dead network each request runs into its timeout, so the warning does not wait for them. */
const SEND_WAIT_MS = 3000;

function selectUnsentCount(state: AppState): number {
  return selectOutboxSummary(state).unsentCount + state.outbox.unreadableCount;
}

function describeLoss(
  unsentCount: number,
  draftCount: number,
): { title: string; message: string; confirmLabel: string } {
  const draftsText = formatCount(draftCount, 'unfinished draft');
  if (unsentCount > 0) {
    const [subject, object] = unsentCount === 1 ? ['It is', 'it'] : ['They are', 'them'];
    const draftsSentence = draftCount > 0 ? ` ${draftsText} will be lost too.` : '';
    return {
      title: `${formatCount(unsentCount, 'report')} not sent will be lost`,
      message: `${subject} only on this phone. Connect and send ${object} before you sign out.${draftsSentence}`,
      confirmLabel: `Sign out and delete ${object}`,
    };
  }
  if (draftCount > 0) {
    return {
      title: `${draftsText} will be lost`,
      message: 'Drafts are only on this phone. Finish and save them from Home first.',
      confirmLabel: 'Sign out anyway',
    };
  }
  return {
    title: 'Sign out?',
    message: 'All your reports are sent.',
    confirmLabel: 'Sign out now',
  };
}

/** Tries to send first, and asks only when something would be lost. */
export function SignOutRow(): ReactNode {
  const { colors } = useTheme();
  const { store, sessionManager } = useRuntime();
  const session = useUserSession();
  const unsentCount = useAppSelector(selectUnsentCount);
  const draftCount = useAppSelector((state) => state.drafts.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const [syncNow, isSyncing] = useSyncNow();
  const [signOut, isSigningOut] = useAsyncAction(() => sessionManager.signOut(session));
  const [requestSignOut, isSending] = useAsyncAction(async () => {
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, SEND_WAIT_MS);
      void session.processor
        .processOutbox('manual')
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
    if (selectUnsentCount(store.getState()) + draftCount > 0) {
      setIsConfirming(true);
    } else {
      await signOut();
    }
  });

  return (
    <>
      <ListRow
        leading={<IconWell icon={Logout} tone="red" size={36} />}
        title="Sign out"
        titleTone="red"
        trailing={isSending ? <ActivityIndicator color={colors.accent} /> : null}
        onPress={requestSignOut}
      />
      {isConfirming && (
        <ConfirmSheet
          {...describeLoss(unsentCount, draftCount)}
          isBusy={isSigningOut}
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        >
          {unsentCount > 0 && (
            <Button label="Sync now" variant="secondary" isBusy={isSyncing} onPress={syncNow} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
