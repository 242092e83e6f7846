import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { api } from '../../../api/api';
import type { AdminUser, InvitationInput } from '../../../api/generatedApi';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBootstrap } from '../../../services/contexts';
import { playSuccessHaptic } from '../../../services/haptics';
import { showToast } from '../../../services/showToast';
import { omitValidationFailure, setServerErrors } from '../formErrors';

interface UserFormState {
  /** The server's current copy of the user. */
  user: AdminUser;
  control: Control<InvitationInput>;
  error: unknown;
  hasChanges: boolean;
  /** The admin has chosen another role for their own account. */
  isDemotingSelf: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveUser(): Promise<void>;
}

export function useUserForm(openedUser: AdminUser, onFailure: () => void): UserFormState {
  const { id, email, displayName, role, siteIds } = openedUser;
  const isOwnAccount = useBootstrap().user.id === id;
  const { data: users } = api.useListUsersQuery(undefined, { refetchOnMountOrArgChange: false });
  const form = useForm<InvitationInput>({ defaultValues: { email, displayName, role, siteIds } });
  const { isDirty, dirtyFields, errors } = form.formState;
  const selectedRole = useWatch({ control: form.control, name: 'role' });
  const [updateUser, { error }] = api.useUpdateUserMutation();
  const [isSaved, setIsSaved] = useState(false);

  const [saveUser, isSaving] = useAsyncAction(
    form.handleSubmit(async (values) => {
      // Untouched values are left out, so that another admin's change to them is kept.
      const userChanges = {
        ...(dirtyFields.displayName && { displayName: values.displayName }),
        ...(dirtyFields.role && { role: values.role }),
        ...(dirtyFields.siteIds && { siteIds: values.siteIds }),
      };
      const result = await updateUser({ id, userChanges });
      if (result.data) {
        setIsSaved(true);
        playSuccessHaptic();
        showToast({ kind: 'success', title: 'User saved', detail: result.data.displayName });
      } else {
        setServerErrors(form, result.error, ['displayName', 'role', 'siteIds']);
        onFailure();
      }
    }),
  );

  return {
    user: users?.find((user) => user.id === id) ?? openedUser,
    control: form.control,
    error: omitValidationFailure(error),
    hasChanges: isDirty,
    isDemotingSelf: isOwnAccount && selectedRole !== 'admin' && !errors.role,
    isSaving,
    isSaved,
    saveUser,
  };
}
