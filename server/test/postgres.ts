import { execFile } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import { listen } from '../src/platform/http/listener';

const run = promisify(execFile);
const DEBIAN = '/usr/lib/postgresql';

const folders = [
  ...(process.env.PATH ?? '').split(delimiter),
  ...(existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : []),
];
const bin = folders.find((folder) => existsSync(join(folder, 'initdb')));

export const hasPostgres = bin !== undefined;

export async function freePort() {
  const probe = await listen('127.0.0.1', 0);
  await probe.close();
  return Number(new URL(probe.url).port);
}

/** A throwaway cluster on loopback. Only benchmarks and crash trials need it to be `durable`. */
export async function startPostgres({ durable = false } = {}) {
  const dir = mkdtempSync(join(tmpdir(), 'local-seo-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : undefined;
  if (nobody) chownSync(dir, nobody.uid, nobody.gid);
  const tool = (name: string, ...args: string[]) =>
    run(join(bin!, name), ['-D', 'data', ...args], { cwd: dir, ...nobody });

  await tool(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  // Chosen last, so that nothing else has time to take it.
  const port = await freePort();
  const settings = `-p ${port} -k ${dir} -h 127.0.0.1 -N 300 -B 512MB ${durable ? '' : '-F'}`;
  const start = () => tool('pg_ctl', '-w', '-l', 'log', '-o', settings, 'start');
  const stop = () => tool('pg_ctl', '-w', '-m', 'immediate', 'stop');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async close() {
      await stop();
      rmSync(dir, { recursive: true, force: true });
    },
  };
}
