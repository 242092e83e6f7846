import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../api/api';
import { findFailureDetail } from '../../api/failures';
import type { ChangePasswordRequest } from '../../api/generatedApi';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormPasswordField } from '../../components/FormTextField';
import { StackHeader } from '../../components/Header';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { FOOTER_BUTTON, Screen, ScreenScrollView } from '../../components/Screen';
import { countCharacters } from '../../domain/text';
import type { StackScreenProps } from '../../routes/paramLists';
import { useBootstrap } from '../../services/contexts';
import { showToast } from '../../services/showToast';
import { SPACING } from '../../theme/tokens';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

function findNewPasswordError(password: string): string | undefined {
  const length = countCharacters(password);
  const isValid = length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
  return isValid ? undefined : `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`;
}

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactNode {
  const { user } = useBootstrap();
  const { control, handleSubmit, setError } = useForm<ChangePasswordRequest>({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const [changePassword, { isLoading, error }] = api.useChangePasswordMutation();

  const submitForm = handleSubmit(async (changePasswordRequest) => {
    const result = await changePassword({ changePasswordRequest });
    if (!result.error) {
      navigation.goBack();
      showToast({ kind: 'success', title: 'Password changed' });
    } else if (findFailureDetail(result.error, 'currentPassword')) {
      setError('currentPassword', { message: 'This is not your current password' });
    }
  });

  return (
    <Screen
      header={<StackHeader title="Change password" subtitle={user.email} />}
      footer={
        <Button
          label="Save password"
          isBusy={isLoading}
          style={FOOTER_BUTTON}
          onPress={submitForm}
        />
      }
    >
      <ScreenScrollView>
        {!findFailureDetail(error, 'currentPassword') && <RequestErrorBanner error={error} />}
        <Card style={{ gap: SPACING.card }}>
          <FormPasswordField
            control={control}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
            findError={(password) => (password ? undefined : 'Enter your current password')}
          />
          <FormPasswordField
            control={control}
            name="newPassword"
            label="New password"
            hint={`${MIN_PASSWORD_LENGTH} characters or more`}
            autoComplete="new-password"
            findError={findNewPasswordError}
          />
          <AppText variant="caption" tone="secondary">
            You stay signed in here. Your other phones are signed out.
          </AppText>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
