import { z } from 'zod';
import { emailSchema } from '../http/schemas.js';
import { existingPasswordSchema, MAX_PASSWORD_LENGTH, tokenSchema } from './auth.schemas.js';

export const MIN_PASSWORD_LENGTH = 10;

const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const passwordTokenPurposeSchema = z.enum(['invitation', 'reset']);
export type PasswordTokenPurpose = z.infer<typeof passwordTokenPurposeSchema>;

export const forgotPasswordRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'ForgotPasswordRequest' });

export const setPasswordRequestSchema = z
  .object({ token: tokenSchema, password: newPasswordSchema })
  .meta({ id: 'SetPasswordRequest' });
export type SetPasswordRequest = z.infer<typeof setPasswordRequestSchema>;

export const changePasswordRequestSchema = z
  .object({ currentPassword: existingPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
