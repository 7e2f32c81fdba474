import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { randomToken } from '../src/platform/secrets';
import { apiClient } from './client';
import { runCommand, startCommand } from './command';
import { copyDatabase, temporaryDir } from './engines';
import { freePort } from './postgres';
import { startTestServer } from './server';

const template = process.env.TEST_DATABASE_TEMPLATE!;
const isEmbedded = !template.startsWith('postgres://');
const SECRET_KEY = randomToken();
const dir = temporaryDir();

let t, owner, figures;
beforeAll(async () => {
  t = await startTestServer({ env: { SECRET_KEY } });
  owner = await t.onboard('owner@demo.example');
  figures = await owner.api('GET /performance');
});
afterAll(async () => {
  await t.close();
  rmSync(dir, { recursive: true });
});

let copies = 0;
async function newDatabase() {
  const DATA_DIR = join(dir, String(++copies));
  return { ...t.env, DATABASE_URL: '', DATA_DIR, ...(await copyDatabase(template, DATA_DIR)) };
}

async function whileServing(env, use) {
  const server = startCommand(['serve'], env);
  try {
    await use(apiClient(await server.ready(), owner.api.headers), server);
  } finally {
    await server.stop();
  }
}

describe('serve', () => {
  it('keeps what it acknowledged through kill -9, and ends cleanly when asked', () =>
    t.restart(async () => {
      await whileServing(t.env, async (api, server) => {
        await api('POST /groups', { body: { name: 'Acknowledged', locationIds: [] } });
        await server.stop('SIGKILL');
      });
      await whileServing(t.env, async (api, server) => {
        expect(await api('GET /groups')).toMatchObject([{ name: 'Acknowledged' }]);
        expect((await server.stop()).code).toBe(0);
      });
    }));

  it.runIf(isEmbedded)('refuses a second process on the same data', async () => {
    expect(await runCommand(['serve'], t.env)).toMatchObject({
      code: 1,
      output: expect.stringContaining('Another process'),
    });
  });

  it.each([
    [{ HOST: '0.0.0.0' }, 'PUBLIC_URL: must be set'],
    [{ PUBLIC_URL: 'http://seo.example' }, 'PUBLIC_URL: must be https'],
    [{ SECRET_KEY: 'ab'.repeat(20) }, 'SECRET_KEY: is not random'],
    [{ GOOGLE_CLIENT_ID: '' }, 'GOOGLE_CLIENT_ID: must be set'],
  ])('refuses %o', async (env, message) => {
    expect(await runCommand(['serve'], { ...t.env, ...env })).toMatchObject({
      code: 1,
      output: expect.stringContaining(message),
    });
  });

  it('has readiness in public, and metrics only on their own port', async () => {
    const METRICS_PORT = String(await freePort());
    await whileServing({ ...(await newDatabase()), METRICS_PORT }, async (_, server) => {
      const url = await server.ready();
      const ready = await fetch(`${url}/readyz`);
      expect([ready.status, ready.headers.has('x-request-id')]).toEqual([200, true]);
      expect(await (await fetch(`${url}/metrics`)).text()).not.toContain('http_request_duration');
      expect(await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text()).toContain(
        'route="GET /readyz"',
      );
    });
  });
});

describe('backup, restore and rotate-key', () => {
  const file = join(dir, 'backup.gz');
  beforeAll(() =>
    t.restart(async () =>
      expect(await runCommand(['backup', file], t.env)).toMatchObject({ code: 0 }),
    ),
  );

  it('moves everything into an embedded database, and from there into this engine under a new key', async () => {
    const embedded = { ...t.env, DATABASE_URL: '', DATA_DIR: join(dir, 'embedded') };
    const second = join(dir, 'second.gz');
    const target = await newDatabase();
    const rotating = { ...target, SECRET_KEY: randomToken(), PREVIOUS_SECRET_KEYS: SECRET_KEY };
    const steps = [
      [['restore', file], embedded],
      [['backup', second], embedded],
      [['restore', second], target],
      [['rotate-key'], rotating],
    ] as const;
    for (const [args, env] of steps)
      expect(await runCommand([...args], env)).toMatchObject({ code: 0 });

    await whileServing(rotating, async (api) => {
      expect(await api('GET /performance')).toEqual(figures);
      await api('POST /profiles/refresh');
      await expect
        .poll(() => api('GET /profiles'), { timeout: 20_000 })
        .toMatchObject({ state: 'ready', problem: null });
    });
    expect(
      (await runCommand(['doctor'], { ...rotating, PREVIOUS_SECRET_KEYS: '' })).output,
    ).toContain('the key fits');
    expect((await runCommand(['serve'], target)).output).toContain('sealed with another key');
    expect((await runCommand(['restore', file], rotating)).output).toContain(
      'This database is in use',
    );
  }, 240_000);

  it('loads nothing from a damaged file or with the wrong key', async () => {
    const target = await newDatabase();
    const damaged = join(dir, 'damaged.gz');
    writeFileSync(damaged, readFileSync(file).subarray(0, -200));
    expect((await runCommand(['restore', damaged], target)).output).toContain(
      'cannot be read as a backup',
    );
    expect(
      (await runCommand(['restore', file], { ...target, SECRET_KEY: randomToken() })).output,
    ).toContain('another key');
    expect(await runCommand(['restore', file], target)).toMatchObject({ code: 0 });
  }, 120_000);
});

describe('doctor', () => {
  it('passes working providers, and names the settings of one that refuses us', async () => {
    expect(await runCommand(['doctor'], t.env)).toMatchObject({
      code: 0,
      output: expect.stringMatching(/✓ Google[^]*✓ Apple[^]*✓ Square/),
    });
    const { code, output } = await runCommand(['doctor'], {
      ...t.env,
      GOOGLE_CLIENT_SECRET: 'wrong',
      APPLE_KEY_ID: 'wrong',
    });
    expect([code, output]).toEqual([
      1,
      expect.stringMatching(/✗ Google.*GOOGLE_CLIENT_SECRET.*\n✗ Apple.*invalid_client/),
    ]);
  });
});
