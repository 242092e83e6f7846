import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { LoginRequest } from '../../api/generatedApi';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormEmailField, FormPasswordField } from '../../components/FormTextField';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Screen, ScreenScrollView } from '../../components/Screen';
import type { StackScreenProps } from '../../routes/paramLists';
import { SPACING } from '../../theme/tokens';
import { useSignIn } from './useSignIn';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactNode {
  const { control, handleSubmit, setFocus, getValues } = useForm<LoginRequest>({
    defaultValues: { email: '', password: '' },
  });
  const { signIn, isSigningIn, errorMessage, noticeMessage } = useSignIn();
  const submitForm = (): Promise<void> => handleSubmit(signIn)();

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Column gap={2} style={styles.brand}>
          <Logo size={76} />
          <AppText role="heading" variant="title" style={styles.name}>
            Floortag
          </AppText>
          <AppText tone="secondary">Report it on the floor, in seconds.</AppText>
        </Column>
        {noticeMessage && <Banner message={noticeMessage} />}
        <Card style={styles.form}>
          <FormEmailField
            control={control}
            name="email"
            label="Email"
            autoComplete="username"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormPasswordField
            control={control}
            name="password"
            label="Password"
            autoComplete="current-password"
            returnKeyType="go"
            findError={(password) => (password ? undefined : 'Enter your password')}
            onSubmitEditing={submitForm}
          />
          {errorMessage && <Banner tone="red" message={errorMessage} />}
          <Column gap={4}>
            <Button label="Sign in" isBusy={isSigningIn} onPress={submitForm} />
            <Button
              label="Forgot password?"
              variant="plain"
              isCompact
              onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
            />
          </Column>
        </Card>
        <AppText variant="caption" tone="secondary" isCentered style={styles.footnote}>
          No account yet? Ask your administrator for an invitation.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  brand: { paddingTop: 60, paddingBottom: SPACING.gap },
  name: { marginTop: 24, fontSize: 34, lineHeight: 42 },
  form: { gap: SPACING.card, paddingBottom: 4 },
  footnote: { marginTop: 'auto' },
});
