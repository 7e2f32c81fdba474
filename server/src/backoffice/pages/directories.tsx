/** @jsxImportSource hono/jsx */
import { directoryCategories, EVERYWHERE } from '@local-seo/core/directories';
import { found } from '@local-seo/core/errors';
import { z } from 'zod';

import { listDirectories, saveDirectory } from '../../features/growth/directories';
import { Field, Filters, Form, plainChoices, Tick } from '../ui/form';
import { Layout } from '../ui/layout';
import { offsetOf, PAGE_SIZE, Paging } from '../ui/paging';
import { Badge, Card, Table } from '../ui/parts';
import {
  act,
  BASE,
  readForm,
  show,
  type Change,
  type Office,
  type Page,
  type Visit,
} from '../visit';
import type { Tx } from '../../platform/database/database';

const directoryForm = z.object({
  name: z.string(),
  domain: z.string(),
  countries: z.string(),
  category: z.enum(directoryCategories, 'Choose a category.'),
  isOffered: z.string().transform(Boolean),
});

const listPage: Page = async (visit) => {
  const search = visit.http.req.query('q')?.trim() ?? '';
  const matching = (await listDirectories(visit.deps.db.system)).filter(
    ({ name, domain, countries, category }) =>
      [name, domain, category, ...countries].join(' ').toLowerCase().includes(search.toLowerCase()),
  );
  const offset = offsetOf(visit);
  const add = (
    <a class="button primary" href={`${BASE}/directories/new`}>
      Add a directory
    </a>
  );
  return (
    <Layout title="Directories" actions={add}>
      <Card>
        <Filters path="/directories">
          <Field name="q" label="Name, domain, country or category" type="search" value={search} />
        </Filters>
        <Table
          rows={matching.slice(offset, offset + PAGE_SIZE)}
          empty="No directories found."
          columns={[
            ['Name', ({ id, name }) => <a href={`${BASE}/directories/${id}`}>{name}</a>],
            ['Domain', ({ domain }) => domain],
            ['Countries', ({ countries }) => countries.join(', ')],
            ['Category', ({ category }) => category],
            [
              'Sale',
              ({ isOffered }) => (
                <Badge tone={isOffered ? 'positive' : 'muted'}>
                  {isOffered ? 'Offered' : 'Withdrawn'}
                </Badge>
              ),
            ],
          ]}
        />
        <Paging visit={visit} path="/directories" total={matching.length} />
      </Card>
    </Layout>
  );
};

/** Undefined for a new one. */
async function directoryOf({ http }: Visit, tx: Tx) {
  const wanted = http.req.param('id');
  if (wanted === 'new') return undefined;
  return found(
    (await listDirectories(tx)).find(({ id }) => String(id) === wanted),
    'directory',
  );
}

const editPage: Page = async (visit) => {
  const directory = await directoryOf(visit, visit.deps.db.system);
  return (
    <Layout
      title={directory?.name ?? 'Add a directory'}
      actions={<a href={`${BASE}/directories`}>Back to Directories</a>}
    >
      <Card>
        <Form action={`/directories/${directory?.id ?? 'new'}`} stacked>
          <div class="columns pairs">
            <Field name="name" label="Name" value={directory?.name} required />
            <Field name="domain" label="Domain" value={directory?.domain} required />
            <Field
              name="countries"
              label={`Countries, as in “US, CA”, or ${EVERYWHERE}`}
              value={directory?.countries.join(', ')}
              required
            />
            <Field
              name="category"
              label="Category"
              choices={plainChoices(directoryCategories)}
              value={directory?.category}
            />
          </div>
          <Tick
            name="isOffered"
            label="Offer it in new orders"
            checked={directory?.isOffered ?? true}
          />
          <button class="primary">Save</button>
        </Form>
      </Card>
    </Layout>
  );
};

const save: Change = async (visit, tx, form) => {
  const before = await directoryOf(visit, tx);
  const after = await saveDirectory(tx, { id: before?.id, ...readForm(form, directoryForm) });
  const words = ({ name, domain, countries, category, isOffered }: typeof after) =>
    [name, domain, countries.join(' '), category, isOffered ? 'offered' : 'withdrawn'].join(', ');
  return {
    summary: `${before ? 'Changed' : 'Added'} the directory ${after.name}`,
    detail: before ? `${words(after)}\nWas ${words(before)}` : words(after),
    next: `/directories?q=${encodeURIComponent(after.domain)}`,
  };
};

export function addDirectories(office: Office) {
  office.get('/directories', show(listPage));
  office.get('/directories/:id', show(editPage));
  office.post('/directories/:id', act(editPage, save));
}
