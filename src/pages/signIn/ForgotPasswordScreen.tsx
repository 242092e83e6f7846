import SmsTracking from 'iconsax-react-nativejs/dist/cjs/SmsTracking';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../api/api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormEmailField } from '../../components/FormTextField';
import { StackHeader } from '../../components/Header';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { FOOTER_BUTTON, Screen, ScreenScrollView } from '../../components/Screen';
import type { StackScreenProps } from '../../routes/paramLists';

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): ReactNode {
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { email: route.params.email },
  });
  const [requestLink, { isLoading, isSuccess, error }] = api.useForgotPasswordMutation();
  const submitForm = handleSubmit((forgotPasswordRequest) =>
    requestLink({ forgotPasswordRequest }),
  );

  return (
    <Screen
      header={<StackHeader title="Forgot password" />}
      footer={
        !isSuccess && (
          <Button
            label="Send the link"
            isBusy={isLoading}
            style={FOOTER_BUTTON}
            onPress={submitForm}
          />
        )
      }
    >
      <ScreenScrollView>
        {isSuccess ? (
          <EmptyState
            icon={SmsTracking}
            tone="green"
            title="Check your email"
            message={`If ${getValues('email').trim()} has an account, a link is on its way. It works for one hour.`}
            action={{ label: 'Back to sign-in', onPress: navigation.goBack }}
          />
        ) : (
          <Card>
            <AppText>We email you a link to choose a new password.</AppText>
            <FormEmailField
              control={control}
              name="email"
              label="Your email"
              autoComplete="email"
            />
            <RequestErrorBanner error={error} />
            <AppText variant="caption" tone="secondary">
              No access to your email? Your administrator can show you the link as a QR code.
            </AppText>
          </Card>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
