import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { describeGoogleProblem } from '@local-seo/core/google-problems';
import { inArray } from 'drizzle-orm';

import { profileListings } from '../../features/locations/schema';
import { metricSyncs } from '../../features/performance/schema';
import { readConfig } from '../../platform/config';
import { openDatabase } from '../../platform/database/database';
import { DatabaseInUseError } from '../../platform/database/embedded';
import { registerKey } from '../../platform/key-rotation';
import { createLog } from '../../platform/log';
import { createSecrets } from '../../platform/secrets';
import type { Env } from '../../platform/settings';
import { refuseUnsafeSettings } from '../../platform/unsafe-settings';
import { createApple } from '../../providers/apple/apple';
import { readGoogleSettings } from '../../providers/google/google';
import { createOAuth } from '../../providers/google/oauth';
import { createLlm } from '../../providers/llm/llm';
import { createMail } from '../../providers/mail/mail';
import { createPush } from '../../providers/push/push';
import { createSquare } from '../../providers/square/square';

interface Finding {
  name: string;
  state: 'ok' | 'off' | 'fault';
  detail: string;
}

type Provider = { check: () => Promise<unknown> } | null;

/** Each with what its absence means. */
const providers: [name: string, create: (env: Env) => Provider, without: string][] = [
  ['Google', (env) => createOAuth(readGoogleSettings(env)), ''],
  ['Apple', createApple, 'Sign in with Apple is not offered.'],
  ['Square', createSquare, 'Nothing can be bought.'],
  ['Push', createPush, 'Alerts reach the inbox only.'],
  ['Model', createLlm, 'Replies are suggested by the bundled suggester.'],
  ['Mail', createMail, 'Reports and digests are not emailed.'],
];

function checkSettings(env: Env) {
  const config = readConfig(env);
  refuseUnsafeSettings(config, env);
  const address = config.PUBLIC_URL ?? `http://${config.HOST}:${config.PORT}`;
  return `Valid. Google's redirect URI must be ${address}/auth/google/callback`;
}

async function checkDatabase(env: Env) {
  const config = readConfig(env);
  const place = config.DATABASE_URL ? 'PostgreSQL' : `Embedded, in ${config.DATA_DIR}`;
  if (!config.DATABASE_URL && !existsSync(join(config.DATA_DIR, 'database'))) {
    return `${place}. It is made at the first start.`;
  }
  const db = await openDatabase(config, createLog('silent')).catch((error: unknown) => {
    if (!(error instanceof DatabaseInUseError)) throw error;
  });
  if (!db) return `${place}. A running server holds it, so it was not opened.`;

  try {
    await registerKey(db.system, createSecrets(config));
    // Quota and API switches show only in a call made for a user, so the syncs are the witnesses.
    for (const [api, table] of [
      ['profiles', profileListings],
      ['performance', metricSyncs],
    ] as const) {
      const isRefused = inArray(table.problem, ['quotaZero', 'apiDisabled']);
      const [row] = await db.system
        .select({ problem: table.problem })
        .from(table)
        .where(isRefused)
        .limit(1);
      if (row?.problem)
        throw new Error(`Google refused a sync. ${describeGoogleProblem(row.problem, api).detail}`);
    }
    return `${place}. Its schema is current, and the key fits.`;
  } finally {
    await db.close();
  }
}

async function attempt(
  name: string,
  check: () => string | Omit<Finding, 'name'> | Promise<string | Omit<Finding, 'name'>>,
): Promise<Finding> {
  try {
    const result = await check();
    return typeof result === 'string' ? { name, state: 'ok', detail: result } : { name, ...result };
  } catch (error) {
    return { name, state: 'fault', detail: (error as Error).message };
  }
}

export async function* diagnose(env: Env) {
  const settings = await attempt('Settings', () => checkSettings(env));
  yield settings;
  if (settings.state === 'ok') yield attempt('Database', () => checkDatabase(env));
  for (const [name, create, without] of providers) {
    yield attempt(name, async () => {
      const provider = create(env);
      if (!provider) return { state: 'off', detail: `Not set up. ${without}` };
      await provider.check();
      return 'It answers, and accepts our credentials.';
    });
  }
}
