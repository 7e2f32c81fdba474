// Rewrites the first migration from every schema.ts, then appends the schema.sql files, which hold
// what Drizzle cannot express.
import { execFileSync } from 'node:child_process';
import { appendFileSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const out = 'server/migrations';
const journalPath = join(out, 'meta/_journal.json');

rmSync(out, { recursive: true, force: true });
const options = ['--dialect=postgresql', '--casing=snake_case', '--name=first', `--out=${out}`];
execFileSync('npx', ['drizzle-kit', 'generate', '--schema=server/src/**/schema.ts', ...options], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
const journal = readFileSync(journalPath, 'utf8');
writeFileSync(journalPath, journal.replace(/"when": \d+/, '"when": 1799193600000'));

const sources = readdirSync('server/src', { recursive: true, encoding: 'utf8' }).sort();
for (const path of sources.filter((source) => basename(source) === 'schema.sql')) {
  const statements = readFileSync(join('server/src', path), 'utf8');
  appendFileSync(join(out, '0000_first.sql'), `--> statement-breakpoint\n${statements}`);
}
