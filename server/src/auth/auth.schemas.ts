import { z } from 'zod';
import { emailSchema } from '../http/schemas.js';
import { userSchema } from '../users/users.schemas.js';

export const MAX_PASSWORD_LENGTH = 128;

export const tokenSchema = z.string().min(1).max(200);

export const existingPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const loginRequestSchema = z
  .object({ email: emailSchema, password: existingPasswordSchema })
  .meta({ id: 'LoginRequest' });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const loginResultSchema = z
  .object({ sessionToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'LoginResult' });
export type LoginResult = z.infer<typeof loginResultSchema>;

export const refreshRequestSchema = z
  .object({ refreshToken: tokenSchema })
  .meta({ id: 'RefreshRequest' });

export const refreshResultSchema = z
  .object({ sessionToken: z.string() })
  .meta({ id: 'RefreshResult' });
export type RefreshResult = z.infer<typeof refreshResultSchema>;
