import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, expect, test } from 'vitest';

import { assetPath } from '../src/platform/assets';
import { loadBackup, writeBackup } from '../src/platform/backup';
import { readConfig } from '../src/platform/config';
import { openDatabase } from '../src/platform/database/database';
import { openEmbedded } from '../src/platform/database/embedded';
import { TENANT_ROLE } from '../src/platform/database/tenancy';
import { createLog } from '../src/platform/log';
import { copyDatabase, temporaryDir } from './engines';
import { furnish, startServerFor } from './furnish';
import { countRows, FIXTURE_KEY, readFacts, releaseFixtures } from './release-fixture';
import { startTestServer } from './server';
import { allRows, tableOf } from './traces';

const dir = temporaryDir();
const log = createLog('error');
afterAll(() => rmSync(dir, { recursive: true }));

const keptRows = (db) =>
  db.transaction(async (tx) => {
    await tx.execute(`set local timezone = 'UTC'`);
    const rows = await allRows(async (text) => (await tx.execute(text)).rows);
    return rows.filter((row) => !['pacers', 'rate_limits', 'auth_flows'].includes(tableOf(row)));
  });

const restore = (db, file) => db.transaction((tx) => loadBackup(tx, file, async () => {}));

test('every table is the same after a move to the embedded engine, and back', async () => {
  const t = await startServerFor(1);
  let [file, original] = [join(dir, 'original.gz'), []];
  try {
    await furnish(t, 'quillon');
    original = await keptRows(t.deps.db.system);
    await writeBackup(t.deps.db.system, file);
  } finally {
    await t.close();
  }

  const back = join(dir, 'back');
  const thisEngine = await copyDatabase(process.env.TEST_DATABASE_TEMPLATE!, back);
  for (const env of [{ DATA_DIR: join(dir, 'there') }, { DATA_DIR: back, ...thisEngine }]) {
    const db = await openDatabase(readConfig(env), log);
    try {
      await restore(db.system, file);
      expect(await keptRows(db.system)).toEqual(original);
      await writeBackup(db.system, (file = `${env.DATA_DIR}.gz`));
    } finally {
      await db.close();
    }
  }
}, 240_000);

/** An embedded database as that release left it: with its migrations alone, and its rows. */
async function rebuild({ release, backup, migration }) {
  const [dataDir, migrationsFolder] = [join(dir, release), join(dir, `${release}-migrations`)];
  cpSync(assetPath('server/migrations'), migrationsFolder, { recursive: true });
  const path = join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(readFileSync(path, 'utf8'));
  writeFileSync(path, JSON.stringify({ entries: entries.slice(0, migration) }));

  const { pool, close } = await openEmbedded(dataDir, log);
  try {
    await pool.query(`create role ${TENANT_ROLE} nologin`);
    await migrate(drizzle(pool), { migrationsFolder });
    await restore(drizzle(pool), backup);
  } finally {
    await close();
  }
  return dataDir;
}

test.for(releaseFixtures())(
  'the database of release $release opens whole',
  { timeout: 240_000 },
  async (fixture, { onTestFinished }) => {
    const env = { SECRET_KEY: FIXTURE_KEY };
    const t = await startTestServer({ template: await rebuild(fixture), now: fixture.now, env });
    onTestFinished(() => t.close());
    expect(await countRows(t)).toMatchObject(fixture.rows);

    const sealed = (await allRows(t.query)).join().match(/(?<=_sealed": ")[^"]+/g)!;
    expect(sealed.map((value) => t.deps.secrets.open(value))).not.toContain('');

    t.google.addUser({ email: fixture.email });
    const api = await t.signIn(fixture.email, { declineScope: true });
    expect(await readFacts(api)).toEqual(fixture.facts);
  },
);
