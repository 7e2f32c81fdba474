import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { MAX_TABLE_BYTES, readTable } from './spreadsheet';
import { toXlsx } from './workbook';

const shape = {
  columns: { code: ['Store code'], name: ['Name', 'Title'] },
  required: ['code'],
} as const;

async function workbookWith(rows: string) {
  const parts = unzipSync(await toXlsx([['Store code'], ['A']], [10]));
  const name = 'xl/worksheets/sheet1.xml';
  parts[name] = strToU8(strFromU8(parts[name]).replace('</sheetData>', `${rows}</sheetData>`));
  return zipSync(parts);
}

test('numbers rows as a spreadsheet does, past titles, empty rows and line breaks in cells', async () => {
  expect(
    await readTable('Shops\n\ntitle|STORE_CODE|Other\n"A\nB"| 1 |x\n\n5" nails|2', shape),
  ).toEqual([
    { row: 4, cells: { name: 'A\nB', code: '1' } },
    { row: 6, cells: { name: '5" nails', code: '2' } },
  ]);
});

test('keeps the rows of a bare list whole', async () => {
  const rows = await readTable('Smith, Jones\n\nB2', { ...shape, withoutHeader: 'code' });
  expect(rows.map(({ bare }) => bare)).toEqual(['Smith, Jones', 'B2']);
});

test('reads a workbook that is formatted to its last cell', async () => {
  const file = await workbookWith('<row r="1048576"><c r="XFD1048576" s="0"/></row>');
  expect(await readTable(file, shape)).toEqual([{ row: 2, cells: { code: 'A' } }]);
});

test.each(
  [
    ['Name\nA', 'No header row'],
    ['Store code,Name,Title\n1,A,B', 'Two columns mean “Name”'],
    ['Store code\n1\n"2\n3', 'Row 3 has a quotation mark'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old or password-protected'],
    [Buffer.from('504b03040000', 'hex'), 'damaged'],
    [workbookWith(`<row a="${'b/'.repeat(700_000)}"><c/></row>`), 'damaged'],
    [Buffer.alloc(MAX_TABLE_BYTES + 1), 'larger than'],
    [workbookWith('<row r="90000"><c r="XFD90000"><v>1</v></c></row>'), 'too large'],
  ].map(([input, cause]) => ({ input, cause })),
)('refuses with “$cause”', async ({ input, cause }) => {
  await expect(readTable(await input, shape)).rejects.toThrow(cause as string);
});
