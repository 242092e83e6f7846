import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../../api/api';
import type { InvitationInput } from '../../../api/generatedApi';
import { Button } from '../../../components/Button';
import { RequestErrorBanner } from '../../../components/RequestErrorBanner';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBootstrap } from '../../../services/contexts';
import { playSuccessHaptic } from '../../../services/haptics';
import { FormSheet } from '../components/FormSheet';
import { omitValidationFailure, setServerErrors } from '../formErrors';
import { PasswordLinkSheet } from './PasswordLinkSheet';
import { ProfileFields } from './ProfileFields';

export function InviteSheet({ onClose }: { onClose(): void }): ReactNode {
  const siteIds = useBootstrap().sites.map(({ id }) => id);
  const form = useForm<InvitationInput>({
    defaultValues: {
      displayName: '',
      email: '',
      role: 'operator',
      siteIds: siteIds.length === 1 ? siteIds : [],
    },
  });
  const [inviteUser, { data: invitation, error, reset: clearInvitation }] =
    api.useInviteUserMutation();

  const [sendInvitation, isSending] = useAsyncAction(
    form.handleSubmit(async (invitationInput) => {
      const result = await inviteUser({ invitationInput });
      if (result.data) {
        playSuccessHaptic();
      } else {
        setServerErrors(form, result.error, ['displayName', 'email', 'role', 'siteIds']);
      }
    }),
  );

  function inviteAnother(): void {
    form.reset({ ...form.getValues(), displayName: '', email: '' });
    clearInvitation();
  }

  if (invitation) {
    return (
      <PasswordLinkSheet {...invitation} onClose={onClose}>
        <Button label="Invite another" onPress={inviteAnother} />
      </PasswordLinkSheet>
    );
  }
  return (
    <FormSheet
      title="Invite a user"
      hasChanges={form.formState.isDirty}
      discardMessage="This invitation has not been sent."
      onClose={onClose}
    >
      <ProfileFields control={form.control} isInvitation />
      <RequestErrorBanner error={omitValidationFailure(error)} />
      <Button
        label="Send invitation"
        icon={Send2}
        isIconBold
        isBusy={isSending}
        onPress={sendInvitation}
      />
    </FormSheet>
  );
}
