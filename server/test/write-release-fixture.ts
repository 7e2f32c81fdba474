// `npm run fixture` keeps a small database of this release, which later releases must open.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { writeBackup } from '../src/platform/backup';
import { furnish, startServerFor } from './furnish';
import { countRows, FIXTURE_KEY, FIXTURES, readFacts } from './release-fixture';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const { entries } = JSON.parse(readFileSync('server/migrations/meta/_journal.json', 'utf8'));
const backup = `${FIXTURES}/${version}.backup.gz`;

// At noon, so that no day ends while a test reads it.
const now = `${new Date().toISOString().slice(0, 10)}T12:00:00Z`;
const t = await startServerFor(1, { now, env: { SECRET_KEY: FIXTURE_KEY } });
try {
  const { api, email } = await furnish(t, 'sample');
  const [facts, rows] = [await readFacts(api), await countRows(t)];
  mkdirSync(FIXTURES, { recursive: true });
  rmSync(backup, { force: true });
  await writeBackup(t.deps.db.system, backup);
  const fixture = { now: t.clock.now(), migration: entries.length, email, facts, rows };
  writeFileSync(`${FIXTURES}/${version}.json`, `${JSON.stringify(fixture, null, 2)}\n`);
  console.log(`Wrote ${backup}.`);
} finally {
  await t.close();
}
