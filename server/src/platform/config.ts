import { resolve } from 'node:path';

import { z } from 'zod';

import { integerSetting, listSetting, originSetting, readSettings, type Env } from './settings';

const secretSetting = z.string().min(32, 'must be at least 32 characters: openssl rand -hex 32');

const shape = {
  PORT: integerSetting(0, 65_535).default(4600),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: originSetting.optional(),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: integerSetting(2, 200).default(10),
  SECRET_KEY: secretSetting.optional(),
  PREVIOUS_SECRET_KEYS: listSetting(secretSetting),
  ALLOWED_PRIVATE_ORIGINS: listSetting(originSetting),
  STAFF_EMAILS: listSetting(z.email('must be email addresses').toLowerCase()),
  TRUSTED_PROXIES: integerSetting(0, 10).optional(),
  METRICS_PORT: integerSetting(0, 65_535).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  APP_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: listSetting(
    z
      .string()
      .toUpperCase()
      .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be SHA-256 fingerprints: AB:CD:…'),
  ),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
};

/** The server's own settings. Each provider reads its own. */
export function readConfig(env: Env) {
  const config = readSettings(shape, env);
  // This server does not speak TLS, so an https address means that a proxy stands before it.
  const proxies = config.PUBLIC_URL?.startsWith('https:') ? 1 : 0;
  return { ...config, TRUSTED_PROXIES: config.TRUSTED_PROXIES ?? proxies };
}

export type Config = ReturnType<typeof readConfig>;
