import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { setSamplePrices } from '../src/cli/demo/prices';
import { startStandins } from '../src/cli/demo/standins';
import { listen } from '../src/platform/http/listener';
import { jobHandlers, startServer } from '../src/server';
import { apiClient, runAuthFlow, type Api } from './client';
import { copyDatabase, temporaryDir } from './engines';

interface TestServerOptions {
  /** From `prepareEngine`. Vitest's projects set it; without one, a new embedded database is made. */
  template?: string;
  /** Where the clock starts. It runs on from there. */
  now?: string;
  env?: Record<string, string | undefined>;
  /** More private origins that the guarded client may reach. */
  origins?: string[];
  googleQuota?: number;
}

function movableClock(start?: string) {
  let offset = start ? Date.parse(start) - Date.now() : 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (milliseconds: number) => void (offset += milliseconds),
  };
}

/** The real server on a database of its own, with every stand-in. Sweeps run only when asked. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { template = process.env.TEST_DATABASE_TEMPLATE, googleQuota = 600_000 } = options;
  const dir = temporaryDir();
  const clock = movableClock(options.now);
  const host = '127.0.0.1';
  let listener = await listen(host, 0);
  const { url } = listener;
  const context = { host, clock, publicUrl: url, stateDir: dir, port: () => 0 };
  const providers = await startStandins(context, { quotaPerMinute: googleQuota });
  const { standins } = providers;
  const env = {
    ...providers.env,
    ...(template && (await copyDatabase(template, dir))),
    ALLOWED_PRIVATE_ORIGINS: [
      providers.env.ALLOWED_PRIVATE_ORIGINS,
      ...(options.origins ?? []),
    ].join(),
    DATA_DIR: dir,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...options.env,
  };
  const start = () => startServer(listener, { env, clock, role: 'all', schedule: false });
  let server = await start();
  await setSamplePrices(server.deps);

  const query = async (text: string, values?: unknown[]) =>
    (await server.deps.db.pool.query(text, values)).rows;

  /** Waits until no job is running or ready. Delayed jobs and retries are left for `hurry`. */
  async function settle() {
    const busy = `select from pgboss.job
      where state = 'active' or (state in ('created', 'retry') and start_after <= now()) limit 1`;
    while ((await query(busy)).length > 0) await sleep(25);
  }

  const stranger = apiClient(url);

  /** Goes through Google's pages as `email`: to sign in or, given a caller, to connect. */
  async function withGoogle(email: string, choices: object = {}, caller?: Api) {
    const api = caller ?? stranger;
    const walk = (authUrl: string) => standins.google.authorize(authUrl, { email, ...choices });
    const { finish } = await runAuthFlow(api, { intent: caller ? 'connect' : 'signIn' }, walk);
    const result = await api('POST /auth/finish', { body: finish });
    await settle();
    return result;
  }

  async function signIn(email: string, choices?: { declineScope?: boolean }) {
    const { token } = await withGoogle(email, choices);
    return apiClient(url, { authorization: `Bearer ${token}` });
  }

  return {
    url,
    env,
    clock,
    ...standins,
    get deps() {
      return server.deps;
    },
    query,
    settle,
    stranger,
    signIn,
    connect: (api: Api, email: string, choices?: object) => withGoogle(email, choices, api),

    /** Signs in, imports every profile and waits for the first sync. */
    async onboard(email: string) {
      const api = await signIn(email);
      const { profiles } = await api('GET /profiles');
      const googleNames = profiles.map((profile) => profile.googleName);
      if (profiles.length > 0) await api('POST /locations/import', { body: { googleNames } });
      await settle();
      const { user, workspace } = await api('GET /me');
      return {
        api,
        userId: user.id,
        workspaceId: workspace.id,
        locations: await api('GET /locations'),
      };
    },

    /** Invites a new person into the owner's workspace, and returns their client for it. */
    async join(owner: Api, role: string, groupIds: string[] | null = null) {
      const { email } = standins.google.addUser({ email: `${role}-${randomUUID()}@example.test` });
      const { url: link } = await owner('POST /invitations', {
        body: { name: role, access: { role, groupIds } },
      });
      const own = await signIn(email);
      const { workspaceId } = await own('POST /invitations/accept', {
        body: { token: link.split('/').pop() },
      });
      const api = own.inWorkspace(workspaceId);
      return { api, own, email, userId: (await api('GET /me')).user.id };
    },

    /** Runs the named sweeps, or all of them, as their schedules would. */
    async sweep(...names: string[]) {
      for (const { job, cron, run } of jobHandlers) {
        if (!cron || (names.length > 0 && !names.includes(job.name))) continue;
        await run(
          server.deps,
          {},
          { signal: new AbortController().signal, isRetry: false, isLastAttempt: true },
        );
        await settle();
      }
    },

    /** Runs delayed jobs and retries now, once. */
    async hurry() {
      await query(`update pgboss.job set start_after = now() where state in ('created', 'retry')`);
      await server.deps.queue.boss.drain();
      await settle();
    },

    /** Stops our server and starts it again on the same data and address. */
    async restart(whileDown?: () => Promise<unknown>) {
      await server.close();
      await whileDown?.();
      listener = await listen(host, Number(new URL(url).port));
      server = await start();
    },

    async close() {
      await server.close();
      await providers.close();
      rmSync(dir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
