import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { readConfig } from '../src/platform/config';
import { openDatabase } from '../src/platform/database/database';
import { createLog } from '../src/platform/log';
import { startPostgres } from './postgres';

export type Engine = 'embedded' | 'postgres';

export const temporaryDir = () => mkdtempSync(join(tmpdir(), 'local-seo-'));

const migrateOnce = async (env) =>
  (await openDatabase(readConfig(env), createLog('error'))).close();

/** Makes a migrated database for servers to copy. `template` is its folder or its address. */
export async function prepareEngine(engine: Engine, options: { durable?: boolean } = {}) {
  if (engine === 'embedded') {
    const template = temporaryDir();
    await migrateOnce({ DATA_DIR: template });
    return { template, close: async () => rmSync(template, { recursive: true, force: true }) };
  }
  const postgres = await startPostgres(options);
  const template = postgres.url.replace(/postgres$/, 'template1');
  await migrateOnce({ DATABASE_URL: template });
  return { ...postgres, template };
}

/** The settings of a fresh copy of the template. */
export async function copyDatabase(template: string, dataDir: string) {
  if (!template.startsWith('postgres://')) {
    cpSync(template, dataDir, { recursive: true });
    return {};
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(template.replace(/template1$/, 'postgres'));
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return { DATABASE_URL: template.replace(/template1$/, name) };
}
