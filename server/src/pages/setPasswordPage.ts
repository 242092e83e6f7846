import { MAX_PASSWORD_LENGTH } from '../auth/auth.schemas.js';
import { PasswordTokenError } from '../auth/passwordLinks.js';
import { MIN_PASSWORD_LENGTH, setPasswordRequestSchema } from '../auth/passwords.schemas.js';
import { setPassword, verifyPasswordToken } from '../auth/passwords.service.js';
import type { PasswordToken } from '../auth/passwordTokens.repository.js';
import type { Dependencies } from '../dependencies.js';
import { RateLimitError } from '../http/errors.js';
import type { Logger } from 'pino';
import type { Page } from './sendPage.js';

const formSchema = setPasswordRequestSchema.pick({ password: true });

function createFormPage(account: PasswordToken, isInvalid: boolean): Page {
  return {
    status: isInvalid ? 400 : 200,
    template: 'setPassword',
    data: { account, isInvalid, minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH },
  };
}

export function createErrorPage(error: unknown, logger: Logger): Page {
  if (error instanceof PasswordTokenError) {
    return { status: 410, template: error.reason === 'used' ? 'linkUsed' : 'linkExpired' };
  }
  if (error instanceof RateLimitError) {
    const minutes = Math.ceil(error.retryAfterSeconds / 60);
    return { status: 429, template: 'rateLimited', data: { minutes } };
  }
  logger.error({ err: error }, 'request failed');
  return { status: 500, template: 'serverError' };
}

export async function openPasswordForm(
  dependencies: Dependencies,
  token: string,
  ipAddress: string,
): Promise<Page> {
  return createFormPage(await verifyPasswordToken(dependencies, token, ipAddress), false);
}

export async function submitPasswordForm(
  dependencies: Dependencies,
  token: string,
  form: unknown,
  ipAddress: string,
): Promise<Page> {
  const account = await verifyPasswordToken(dependencies, token, ipAddress);
  const password = formSchema.safeParse(form).data?.password;
  if (!password) {
    return createFormPage(account, true);
  }
  await setPassword(dependencies, { token, password }, ipAddress);
  return { status: 200, template: 'passwordSaved', data: { account } };
}
