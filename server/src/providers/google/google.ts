import { z } from 'zod';

import type { Pacer } from '../../platform/pacer';
import { integerSetting, originSetting, readSettings, type Env } from '../../platform/settings';
import { createClient, type GoogleAccess } from './client';
import { createOAuth } from './oauth';

const shape = {
  GOOGLE_CLIENT_ID: z.string(),
  GOOGLE_CLIENT_SECRET: z.string(),
  GOOGLE_QUOTA_PER_MINUTE: integerSetting(1, 1_000_000).default(300),
  GOOGLE_TIMEOUT_MS: integerSetting(100, 120_000).default(20_000),
  /** One origin in place of all of Google's hosts. */
  GOOGLE_BASE_URL: originSetting.optional(),
};

export function readGoogleSettings(env: Env) {
  const settings = readSettings(shape, env);
  return {
    clientId: settings.GOOGLE_CLIENT_ID,
    clientSecret: settings.GOOGLE_CLIENT_SECRET,
    baseUrl: settings.GOOGLE_BASE_URL,
    quotaPerMinute: settings.GOOGLE_QUOTA_PER_MINUTE,
    timeoutMs: settings.GOOGLE_TIMEOUT_MS,
  };
}

export const createGoogle = (settings: ReturnType<typeof readGoogleSettings>, pacer: Pacer) => ({
  oauth: createOAuth(settings),
  client: (access: GoogleAccess) => createClient(settings, pacer, access),
});
