import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
  HOST: z.string().min(1),
  PORT: z
    .string()
    .regex(/^\d+$/, 'Expected a port number')
    .transform(Number)
    .pipe(z.int().max(65_535)),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an https:// or http:// URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'Expected an smtps:// or smtp:// URL',
  }),
  MAIL_FROM: z
    .string()
    .includes('@', 'Expected an address, such as Floortag <floortag@example.com>'),
  PHOTO_DIRECTORY: z.string().min(1),
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

export class ConfigError extends Error {}

/** Returns the parsed `settings`, or throws `heading` followed by a line for each invalid one. */
export function parseSettings<Output>(
  schema: z.ZodType<Output>,
  settings: object,
  heading: string,
): Output {
  const result = schema.safeParse(settings, { reportInput: true });
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, input, message }) =>
        `  ${path.join('.')}: ${input === undefined ? 'Missing' : message}`,
    );
    throw new ConfigError([heading, ...lines].join('\n'));
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseSettings(environmentSchema, environment, 'Invalid environment variables:');
}
