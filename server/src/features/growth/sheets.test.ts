import { afterAll, beforeAll, expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';

import { asStaff, orderCitations, paidWork } from '../../../test/growth';
import { startTestServer } from '../../../test/server';
import { applyImport, exportLines, previewImport, readSheet } from './sheets';

let t, api;
const title = '=HYPERLINK("x") Café';
const business = {
  title,
  address: { lines: ['12 Main St'], town: 'Salem' },
  phone: '(503) 555-0142',
};
beforeAll(async () => {
  t = await startTestServer({ now: '2027-03-20T12:00:00Z' });
  t.google.addUser({ email: 'a@example.com', locations: [business] });
  ({ api } = await t.onboard('a@example.com'));
});
afterAll(() => t.close());

async function order() {
  const work = await paidWork(t, api, await orderCitations(api, ['Manta', 'Superpages', 'Yelp']));
  const run = (step) => async (file) => {
    const rows = await readSheet(Buffer.from(file));
    return asStaff(t, (deps, tx) => step(deps, tx, work.orderId, rows));
  };
  return {
    ...work,
    line: (number) => `L${work.number}-${number}`,
    preview: run(previewImport),
    apply: run(applyImport),
    download: async (format) => (await exportLines(t.deps.db.system, work.orderId, format)).content,
    states: async () => (await work.lines()).map(({ state }) => state),
  };
}

test('an export runs no formula, and imports back without a change', async () => {
  const work = await order();
  await work.update(0, {
    state: 'Needs you',
    note: '=1+1\n“second”; line',
    deliveredOn: '2027-03-04',
  });
  const csv = await work.download('csv');
  expect(csv).toContain(`"'=HYPERLINK(""x"") Café"`);
  expect(csv).not.toMatch(/(^|,)"?[=+@]/m);
  for (const file of [csv, await work.download('xlsx'), csv.replace('2027-03-04', '3/4/2027')]) {
    expect(await work.preview(file)).toMatchObject({ rows: 3, changes: [], errors: [] });
  }
});

test('files as spreadsheets save them give the same changes as a clean one', async () => {
  const { preview, line } = await order();
  const changesOf = async (file) => {
    const { changes, errors } = await preview(file);
    return [errors, changes.map(({ label, field, after }) => [label, field, after])];
  };
  const clean = `Line,State,Live since,Note to customer\n${line(1)},Submitted,2027-02-13,\n${line(2)},Needs you,2027-03-04,Café code\n`;
  const expected = await changesOf(clean);
  expect(expected[1]).toHaveLength(5);
  const dates = (first, second) => clean.replace('2027-02-13', first).replace('2027-03-04', second);
  const day = (text) => ({ value: new Date(text), format: 'm/d/yy' });
  const workbook = [
    { sheet: 'Read me', data: [['Notes']] },
    {
      sheet: 'Lines',
      data: [
        ['Order lines'],
        [],
        clean.split('\n')[0].split(','),
        [line(1), 'Submitted', day('2027-02-13')],
        [],
        [line(2), 'Needs you', day('2027-03-04'), 'Café code'],
      ],
    },
  ];
  for (const file of [
    `sep=;\r\n${clean.replaceAll(',', ';').replaceAll('\n', '\r\n')}`,
    Buffer.from(`\ufeff${clean.replaceAll(',', '\t')}`, 'utf16le'),
    Buffer.from(clean, 'latin1'),
    `Order lines, March,,\n,,,\n${clean.replaceAll('\n', '\n,,,\n\n')}`,
    clean
      .replace('Line,State', ' LINE , status')
      .replace('Needs you', 'NEEDS_YOU')
      .replace(line(1), line(1).toLowerCase()),
    dates('13/02/2027', '04/03/2027'),
    dates('2/13/27', '3/4/27 0:00'),
    dates('"Feb 13, 2027"', '4-Mar-27'),
    dates('13.02.2027', '46450'),
    await writeXlsx(workbook).toBuffer(),
  ]) {
    expect(await changesOf(file)).toEqual(expected);
  }
});

test('errors are named by row, and nothing is imported', async () => {
  const { preview, apply, line, states } = await order();
  const file = [
    'Line,State,URL,Live since',
    `${line(1)},Submitted,,`,
    '',
    `${line(2)},Done,not a url,1/2/2027`,
    `${line(1)},Queued,,`,
    'L1-1,Queued,,',
    `${line(3)},Rejected,,`,
  ].join('\n');
  expect((await preview(file)).errors.map(({ row, message }) => `${row} ${message}`)).toEqual([
    expect.stringMatching(/^4 State: “Done” is not one of Queued/),
    '4 URL: “not a url” is not a web address.',
    '4 Live since: “1/2/2027” could be 2027-02-01 or 2027-01-02. Write one of those.',
    `5 Line: “${line(1)}” is also in row 2.`,
    expect.stringMatching(/^6 Line: “L1-1” is not in order/),
    '7 Note to customer: Tell the customer why, in a note.',
  ]);
  await expect(apply(file)).rejects.toThrow('Nothing was imported');
  expect(await states()).toEqual(['queued', 'queued', 'queued']);
});

test('an import starts the checks, and an older export does not undo them', async () => {
  const { apply, download, line, states, lines } = await order();
  const older = await download('csv');
  const url = t.publishers.publish('listing', {
    title,
    address: '12 Main Street, Salem',
    phone: business.phone,
  });
  await apply(`Line,URL,Note to customer\n${line(1)},${url},Done`);
  expect(await states()).toEqual(['live', 'queued', 'queued']);
  expect((await apply(older)).changes).toEqual([]);
  await apply(`Line,URL,Note to customer\n${line(1)},,(clear)`);
  expect((await lines())[0]).toMatchObject({ state: 'live', cells: { url, note: '' } });
});
