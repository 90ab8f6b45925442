import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

export abstract class Settings {
  abstract port: number;
  abstract host: string;
  abstract dataDir: string;
  abstract databaseUrl: string | undefined;
  abstract smtpUrl: string | undefined;
  abstract mailFrom: string;
  abstract rateLimitPerMinute: number;
  abstract trustedProxies: string[];
  /** Under `invited`, once there is a flat, signing up takes an invite code. */
  abstract signUp: 'open' | 'invited';
  abstract passwordCost: number;
}

const PASSWORD_COST = 12;

const addressList = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
      ),
    ),
  );

const ESCAPING =
  'is not a whole address. In a user or password, write / as %2F, ? as %3F and # as %23';

/** A `/`, `?` or `#` in a password ends the host early, and leaves the `@` behind it. */
function isSmtpAddress(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { hostname, pathname, search, hash } = new URL(text);
  return hostname !== '' && !`${pathname}${search}${hash}`.includes('@');
}

/** It may list several hosts or none, and have an `@` in an option's value. */
function isDatabaseAddress(text: string): boolean {
  return !/^\w+:\/\/[^/?]*(\/[^?]*|[^?]*\?[^=]*)@/.test(text);
}

const environmentSchema = z.object({
  PORT: z.coerce
    .number('must be a number from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('flatmate', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
    .refine(isDatabaseAddress, ESCAPING)
    .optional(),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, {
      error: 'must begin with smtp:// or smtps://',
      abort: true,
    })
    .refine(isSmtpAddress, ESCAPING)
    .optional(),
  MAIL_FROM: z.string().default('Flatmate <flatmate@localhost>'),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number('must be a positive number')
    .int()
    .positive()
    .default(600),
  SIGN_UP: z
    .enum(['open', 'invited'], 'must be open or invited')
    .default('open'),
  TRUST_PROXY: addressList.default([]),
});

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(given),
  );
  if (error) {
    throw new OperatorError(
      error.issues
        .map(({ path, message }) => `${String(path[0])}: ${message}`)
        .join('\n'),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: data.TRUST_PROXY,
    signUp: data.SIGN_UP,
    passwordCost: PASSWORD_COST,
  };
}
