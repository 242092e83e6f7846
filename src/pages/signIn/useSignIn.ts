import { useState } from 'react';
import { api } from '../../api/api';
import { describeFailure, describeFailureCode, hasFailureCode } from '../../api/failures';
import type { LoginRequest } from '../../api/generatedApi';
import { formatCount } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppSelector } from '../../redux/hooks';
import type { SignOutNotice } from '../../redux/sessionSlice';
import { useRuntime } from '../../services/contexts';

interface SignInState {
  signIn(loginRequest: LoginRequest): Promise<void>;
  isSigningIn: boolean;
  errorMessage: string | undefined;
  noticeMessage: string | undefined;
}

function describeSignInError(error: unknown): string {
  if (hasFailureCode(error, 'network')) {
    return 'Connection needed for first sign-in';
  }
  return hasFailureCode(error, 'validation_failed')
    ? describeFailureCode('invalid_credentials')
    : describeFailure(error);
}

function describeNotice({ reason, displayName, unsentCount }: SignOutNotice): string {
  const cause = reason === 'expired' ? 'Your session has ended.' : 'Your account was deactivated.';
  if (unsentCount === 0) {
    return cause;
  }
  return `${cause} ${formatCount(unsentCount, 'report waits', 'reports wait')} on this phone until ${displayName} signs in again.`;
}

export function useSignIn(): SignInState {
  const { sessionManager } = useRuntime();
  const notice = useAppSelector((state) => state.session.notice);
  const [logIn] = api.useLogInMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [signIn, isSigningIn] = useAsyncAction(async (loginRequest: LoginRequest) => {
    setErrorMessage(undefined);
    try {
      await sessionManager.signIn(await logIn({ loginRequest }).unwrap());
    } catch (error) {
      setErrorMessage(describeSignInError(error));
    }
  });
  return { signIn, isSigningIn, errorMessage, noticeMessage: notice && describeNotice(notice) };
}
