import * as z from 'zod';

export abstract class Settings {
  abstract readonly databaseUrl: string;
  /** An origin, without a trailing slash. */
  abstract readonly publicUrl: string;
  /** Ends with a slash. */
  abstract readonly webAppUrl: string;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  abstract readonly secretKey: string;
  abstract readonly host: string;
  abstract readonly port: number;
  /** Whether to trust `X-Forwarded-*` headers, or the proxy addresses to trust them from. */
  abstract readonly trustProxy: boolean | string;
  abstract readonly requestsPerMinute: number;
}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: httpUrlSchema.regex(/^\w+:\/\/[^/]+\/?$/, 'must be an origin without a path'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
  WEB_APP_URL: httpUrlSchema.endsWith('/', 'must end with a slash').optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
});

export class SettingsError extends Error {}

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    const lines = error.issues.map(issue => {
      const name = String(issue.path[0]);
      return `  ${name}: ${environment[name] ? issue.message : 'is not set'}`;
    });
    throw new SettingsError(['Invalid settings in the environment or .env:', ...lines].join('\n'));
  }

  const publicUrl = new URL(data.PUBLIC_URL).origin;
  return {
    databaseUrl: data.DATABASE_URL,
    publicUrl,
    webAppUrl: data.WEB_APP_URL ?? `${publicUrl}/app/`,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    secretKey: data.SECRET_KEY,
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
  };
}
