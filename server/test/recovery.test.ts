import { afterAll, beforeAll, expect, it } from 'vitest';

import { startTestServer } from './server';
import { startEditableSite } from './sites';

let t, owner, site;
beforeAll(async () => {
  site = await startEditableSite();
  t = await startTestServer({ origins: [site.url], env: { LOG_LEVEL: 'silent' } });
  owner = await t.onboard('owner@demo.example');
});
afterAll(() => Promise.all([t.close(), site.close()]));

const scoreStates = async () => (await owner.api('GET /score')).locations.map(({ state }) => state);

it.each(['sync-metrics', 'sync-reviews'])(
  'scores what %s had stored before it was cut off',
  async (name) => {
    await t.query('delete from scores');
    expect(await scoreStates()).toEqual(['waiting', 'waiting']);
    await t.query(
      `update pgboss.job set state = 'retry'
       where id = (select id from pgboss.job where name = $1 limit 1)`,
      [name],
    );
    await t.hurry();
    expect(await scoreStates()).toEqual(['scored', 'scored']);
  },
);

it('gives a connection back when its transaction cannot begin', async () => {
  const { system, pool } = t.deps.db;
  for (let attempt = 0; attempt <= pool.options.max; attempt++) {
    const begun = system.transaction(async () => {}, { isolationLevel: 'no such level' });
    await expect(begun).rejects.toThrow('begin');
  }
  expect(await scoreStates()).toHaveLength(2);
});

it('hands a running audit back when it stops, and finishes it after the next start', async () => {
  await new Promise<void>((isAsked) => {
    site.pages.set('/slow', () => (isAsked(), new Promise(() => {})));
    void owner.api('POST /sites', { body: { url: site.url } });
  });
  await t.restart(async () => site.pages.clear());
  // The queue says "shut down while active" of a job that it had to wait for in vain.
  const [{ output }] = await t.query(`select output from pgboss.job where name = 'crawl-site'`);
  expect(JSON.stringify(output)).not.toContain('shut down while active');
  await t.hurry();
  expect(await t.query('select state from crawls')).toEqual([{ state: 'done' }]);
});

it('removes finished jobs after an hour, and keeps those that gave up', async () => {
  await t.query(`update pgboss.job set completed_on = now() - interval '61 minutes'
    where state = 'completed'`);
  await t.query(`update pgboss.job set state = 'failed' where name = 'crawl-site'`);
  await t.sweep('remove-finished-jobs');
  expect(await t.query('select name from pgboss.job')).toEqual([{ name: 'crawl-site' }]);
});
