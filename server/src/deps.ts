import { guardedDispatcher } from '@local-seo/audit/http/guarded-dispatcher';

import type { Clock } from './platform/clock';
import { readConfig } from './platform/config';
import { openDatabase } from './platform/database/database';
import { registerKey } from './platform/key-rotation';
import { createLog } from './platform/log';
import { createMonitoring } from './platform/monitoring';
import { createPacer } from './platform/pacer';
import { openQueue, type QueueEntry } from './platform/queue';
import { createSecrets } from './platform/secrets';
import type { Env } from './platform/settings';
import { createApple } from './providers/apple/apple';
import { createGoogle, readGoogleSettings } from './providers/google/google';
import { createLlm } from './providers/llm/llm';
import { createMail } from './providers/mail/mail';
import { createPush } from './providers/push/push';
import { createSquare } from './providers/square/square';

export interface DepsOptions {
  env: Env;
  clock: Clock;
  /** Where the server listens, which is its public address unless `PUBLIC_URL` gives one. */
  localUrl: string;
  /** A line for every screen to show. */
  notice?: string;
}

/** Everything that services are handed. All settings are checked before the database opens. */
export async function openDeps({ env, clock, localUrl, notice }: DepsOptions, jobs: QueueEntry[]) {
  const config = readConfig(env);
  const googleSettings = readGoogleSettings(env);
  const providers = {
    apple: createApple(env),
    square: createSquare(env),
    push: createPush(env),
    llm: createLlm(env),
    mail: createMail(env),
  };
  const log = createLog(config.LOG_LEVEL);
  const db = await openDatabase(config, log);
  const secrets = createSecrets(config);
  await registerKey(db.system, secrets);
  const pacer = createPacer(db.system);

  return {
    ...providers,
    config,
    publicUrl: config.PUBLIC_URL ?? localUrl,
    notice: notice ?? null,
    clock,
    log,
    db,
    pacer,
    /** For every address that a user supplies: pass it to `boundedFetch`. */
    dispatcher: guardedDispatcher({ allowedOrigins: config.ALLOWED_PRIVATE_ORIGINS }),
    secrets,
    monitoring: createMonitoring(db),
    queue: await openQueue(config, db, log, jobs),
    google: createGoogle(googleSettings, pacer),
  };
}

export type Deps = Awaited<ReturnType<typeof openDeps>>;
