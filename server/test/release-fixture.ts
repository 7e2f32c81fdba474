import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { Api } from './client';
import type { TestServer } from './server';
import { allRows, tableOf } from './traces';

/** Each release leaves `<version>.backup.gz` here, and `<version>.json` with what it should show. */
export const FIXTURES = fileURLToPath(new URL('releases', import.meta.url));

/** It seals nothing but the stand-ins' tokens. */
export const FIXTURE_KEY = 'the-key-of-the-sample-databases-and-of-no-other';

export const releaseFixtures = () =>
  readdirSync(FIXTURES)
    .filter((name) => name.endsWith('.json'))
    .map((name) => ({
      ...JSON.parse(readFileSync(`${FIXTURES}/${name}`, 'utf8')),
      release: name.replace('.json', ''),
      backup: `${FIXTURES}/${name.replace('.json', '.backup.gz')}`,
    }));

export async function countRows(t: TestServer) {
  const counts: Record<string, number> = {};
  for (const row of await allRows(t.query)) counts[tableOf(row)] = (counts[tableOf(row)] ?? 0) + 1;
  const { pacers: _pacers, rate_limits: _limits, auth_flows: _flows, ...kept } = counts;
  return kept;
}

/** What the owner sees of each feature, in terms that no later release should change. */
export async function readFacts(api: Api) {
  const list = async (path: string, field: string, within?: string) => {
    const reply = await api(`GET ${path}`);
    return (within ? reply[within] : reply).map((item) => item[field]).sort();
  };
  return {
    calls: (await api('GET /performance')).figures.calls.total,
    score: (await api('GET /score')).current.total,
    locations: await list('/locations', 'title'),
    groups: await list('/groups', 'name'),
    members: await list('/members', 'role'),
    reviews: await list('/reviews', 'text', 'reviews'),
    alerts: await list('/alerts', 'title', 'alerts'),
    fixedIssues: await list('/sites', 'fixedIssues'),
    openIssues: await list('/sites', 'openIssues'),
    orders: await list('/orders', 'amountCents', 'orders'),
    content: await list('/growth/content', 'title'),
    reportLinks: await list('/report-links', 'name'),
  };
}
