import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import Logout from 'iconsax-react-nativejs/dist/cjs/Logout';
import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import UserRemove from 'iconsax-react-nativejs/dist/cjs/UserRemove';
import UserTick from 'iconsax-react-nativejs/dist/cjs/UserTick';
import { useState, type ReactNode } from 'react';
import { api } from '../../../api/api';
import type { AdminUser } from '../../../api/generatedApi';
import { useBootstrap } from '../../../services/contexts';
import { showToast } from '../../../services/showToast';
import { ConfirmRequestSheet } from '../components/ConfirmRequestSheet';
import { showFailureToast } from '../formErrors';
import { ActionRow } from './ActionRow';
import { PasswordLinkSheet } from './PasswordLinkSheet';

interface AccessRowProps {
  user: AdminUser;
}

/** Returns the subject of a sentence about `user`, who may be the signed-in admin. */
function useSubjectName(user: AdminUser): string {
  return useBootstrap().user.id === user.id ? 'You' : user.displayName;
}

export function PasswordLinkRow({ user }: AccessRowProps): ReactNode {
  const [createPasswordReset, { data: link, reset }] = api.useCreatePasswordResetMutation();
  const hasPassword = user.invitation === 'accepted';

  async function sendLink(): Promise<void> {
    const { error } = await createPasswordReset({ id: user.id });
    if (error) {
      showFailureToast('Link not sent', error);
    }
  }

  return (
    <>
      <ActionRow
        icon={hasPassword ? Lock : Send2}
        title={hasPassword ? 'Reset password' : 'Resend invitation'}
        subtitle="Emails a link and shows its QR code"
        onPress={sendLink}
      />
      {link && <PasswordLinkSheet {...link} user={user} onClose={reset} />}
    </>
  );
}

export function SignOutEverywhereRow({ user }: AccessRowProps): ReactNode {
  const subjectName = useSubjectName(user);
  const [revokeUserSessions] = api.useRevokeUserSessionsMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        icon={Logout}
        title="Sign out everywhere"
        subtitle="For a lost or stolen phone"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          title="Sign out everywhere?"
          message={`${subjectName} will be signed out on every phone. Reports not sent yet wait on their phone until the next sign-in.`}
          confirmLabel="Sign out all phones"
          successTitle="Signed out everywhere"
          sendRequest={() => revokeUserSessions({ id: user.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DeactivateRow({ user }: AccessRowProps): ReactNode {
  const subjectName = useSubjectName(user);
  const [updateUser] = api.useUpdateUserMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionRow
        icon={UserRemove}
        tone="red"
        title="Deactivate"
        subtitle="Ends access and keeps the reports"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmRequestSheet
          title={`Deactivate ${user.displayName}?`}
          message={
            user.invitation === 'accepted'
              ? `${subjectName} will be signed out once waiting reports are sent, and cannot sign in until an admin reactivates the account.`
              : 'The invitation link will stop working. You can reactivate the account later.'
          }
          confirmLabel="Deactivate account"
          successTitle="Account deactivated"
          sendRequest={() => updateUser({ id: user.id, userChanges: { active: false } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ReactivateRow({ user }: AccessRowProps): ReactNode {
  const [updateUser] = api.useUpdateUserMutation();

  async function reactivateUser(): Promise<void> {
    const { error } = await updateUser({ id: user.id, userChanges: { active: true } });
    if (error) {
      showFailureToast('Account not reactivated', error);
    } else {
      showToast({ kind: 'success', title: 'Account reactivated' });
    }
  }

  return (
    <ActionRow
      icon={UserTick}
      tone="green"
      title="Reactivate"
      subtitle="Restores the same role and sites"
      onPress={reactivateUser}
    />
  );
}
