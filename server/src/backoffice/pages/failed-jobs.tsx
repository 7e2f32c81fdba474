/** @jsxImportSource hono/jsx */
import { found } from '@local-seo/core/errors';
import { sql } from 'drizzle-orm';
import { fromDrizzle } from 'pg-boss';

import type { Tx } from '../../platform/database/database';
import { Form } from '../ui/form';
import { Layout } from '../ui/layout';
import { Card, Table, Time } from '../ui/parts';
import { act, show, textOf, type Change, type Office, type Page } from '../visit';

const MAX_GROUPS = 200;

type Failure = { name: string; cause: string; message: string; count: number; lastMs: number };

// A job's data is never read: it is no business of the staff's.
const message = sql`coalesce(output ->> 'message', output #>> '{value,message}', 'No reason was recorded')`;

/** An outage fails many jobs alike, so they are grouped by name and reason. */
async function listFailures(tx: Tx) {
  const { rows } = await tx.execute<Failure>(sql`
    select name, md5(${message}) as cause, min(${message}) as message, count(*)::int as count,
      extract(epoch from max(completed_on))::float8 * 1000 as "lastMs"
    from pgboss.job where state = 'failed'
    group by 1, 2 order by "lastMs" desc limit ${MAX_GROUPS}`);
  return rows;
}

/** An error can quote an address or a header, and those can hold a credential. */
const withoutSecrets = (text: string) =>
  text
    .slice(0, 300)
    .replace(/\/\/\S*@/g, '//…@')
    .replace(/\?\S+|\b(?:basic|bearer) \S+|[\w+=.-]{28,}/gi, '…');

const jobsPage: Page = async ({ deps }) => (
  <Layout title="Failed jobs">
    <Card>
      <Table
        rows={await listFailures(deps.db.system)}
        empty="No job has failed."
        columns={[
          ['Job', ({ name }) => name],
          ['Failures', ({ count }) => count],
          ['Latest', ({ lastMs }) => <Time at={new Date(lastMs)} />],
          ['Reason', (failure) => withoutSecrets(failure.message)],
          [
            '',
            ({ name, cause }) => (
              <Form action="/jobs">
                <input type="hidden" name="name" value={name} />
                <input type="hidden" name="cause" value={cause} />
                <button name="choice" value="retry">
                  Retry
                </button>
                <button name="choice" value="discard" class="quiet">
                  Discard
                </button>
              </Form>
            ),
          ],
        ]}
      />
    </Card>
  </Layout>
);

const resolve: Change = async ({ deps }, tx, form) => {
  const name = textOf(form, 'name');
  const { rows } = await tx.execute<{ id: string }>(sql`select id from pgboss.job
    where state = 'failed' and name = ${name} and md5(${message}) = ${textOf(form, 'cause')}`);
  found(rows[0], 'failed job');
  const ids = rows.map(({ id }) => id);
  const isDiscard = textOf(form, 'choice') === 'discard';
  await deps.queue.boss[isDiscard ? 'deleteJob' : 'retry'](name, ids, { db: fromDrizzle(tx, sql) });
  const jobs = `${ids.length} failed ${name} ${ids.length === 1 ? 'job' : 'jobs'}`;
  return { summary: `${isDiscard ? 'Discarded' : 'Retried'} ${jobs}`, next: '/jobs' };
};

export function addFailedJobs(office: Office) {
  office.get('/jobs', show(jobsPage));
  office.post('/jobs', act(jobsPage, resolve));
}
