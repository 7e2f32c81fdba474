import { rmSync } from 'node:fs';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { temporaryDir } from '../../../test/engines';
import { createLog } from '../log';
import { openEmbedded } from './embedded';

const dir = temporaryDir();
let engine;
beforeAll(async () => {
  engine = await openEmbedded(dir, createLog('error'));
});
afterAll(async () => {
  await engine.close();
  rmSync(dir, { recursive: true });
});
const one = async (text) => Object.values((await engine.pool.query(text)).rows[0])[0];

it('syncs each commit to disk', async () => {
  const syncs = async () => {
    await one('select pg_stat_force_next_flush()');
    return Number(await one(`select sum(fsyncs) from pg_stat_io where object = 'wal'`));
  };
  await engine.pool.query('create table commits (n int)');
  const before = await syncs();
  for (let n = 0; n < 10; n++) await engine.pool.query('insert into commits values ($1)', [n]);
  expect((await syncs()) - before).toBeGreaterThanOrEqual(10);
});

it('leaves the event loop free during a query', async () => {
  let ticks = 0;
  const timer = setInterval(() => ticks++, 1);
  await one('select count(*) from generate_series(1, 1000000)');
  clearInterval(timer);
  expect(ticks).toBeGreaterThan(2);
});

it('reuses the space of updated rows after its vacuum', async () => {
  await engine.pool.query('create table churn as select generate_series(1, 5000) as n');
  const start = Number(await one(`select pg_table_size('churn')`));
  for (let round = 0; round < 10; round++) {
    await engine.pool.query('update churn set n = n + 1');
    await engine.vacuum();
  }
  expect(Number(await one(`select pg_table_size('churn')`))).toBeLessThan(start * 3);
});

it('goes on after a failed query', async () => {
  await expect(engine.pool.query('select 1 / $1::int', [0])).rejects.toThrow('division by zero');
  expect(await one('select 7')).toBe(7);
});
