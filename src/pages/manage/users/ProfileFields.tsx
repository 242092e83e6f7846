import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { InvitationInput, Role } from '../../../api/generatedApi';
import { FormField } from '../../../components/FormField';
import { FormEmailField, FormTextField } from '../../../components/FormTextField';
import { OptionButtons } from '../../../components/OptionButtons';
import { ROLE_NAMES } from '../../../domain/users';
import { findNameError } from '../formErrors';
import { SitesField } from './SitesField';

const MAX_DISPLAY_NAME_LENGTH = 60;

const ROLES: Role[] = ['operator', 'reviewer', 'admin'];
const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_NAMES[role] }));
const ROLE_HINTS: Record<Role, string> = {
  operator: 'Files reports',
  reviewer: 'Reads and resolves reports',
  admin: 'Manages the company and all sites',
};

interface ProfileFieldsProps {
  control: Control<InvitationInput>;
  /** An invitation has an email input, and needs at least one site. */
  isInvitation?: boolean;
}

export function ProfileFields({ control, isInvitation = false }: ProfileFieldsProps): ReactNode {
  const {
    field: { value: role, onChange: setRole },
    fieldState,
  } = useController({ control, name: 'role' });
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        placeholder="First and last name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        findError={(name) => findNameError(name, MAX_DISPLAY_NAME_LENGTH)}
      />
      {isInvitation && (
        <FormEmailField control={control} name="email" label="Email" autoComplete="off" />
      )}
      <FormField label="Role" hint={ROLE_HINTS[role]} error={fieldState.error?.message}>
        <OptionButtons
          label="Role"
          options={ROLE_OPTIONS}
          selectedValues={[role]}
          isInvalid={fieldState.invalid}
          onPress={setRole}
        />
      </FormField>
      {role !== 'admin' && <SitesField control={control} isRequired={isInvitation} />}
    </>
  );
}
