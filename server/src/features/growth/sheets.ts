// An order's lines as a spreadsheet, out and back in. For the back office's system transaction.
import { AppError } from '@local-seo/core/errors';
import { sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { CSV_TYPE, toCsv } from '../../platform/csv';
import type { Tx } from '../../platform/database/database';
import { readTable, type TableRow } from '../../platform/spreadsheet';
import { toXlsx, XLSX_TYPE } from '../../platform/workbook';
import { dayOrderOf, quote } from './cells';
import { editableHeadings } from './columns';
import { saveLines } from './save-lines';
import { lines, type Line } from './schema';
import {
  cellReader,
  describeChange,
  lockWork,
  planEdits,
  readWork,
  selectLines,
  type Work,
} from './staff';

/** An empty cell changes nothing, so that a partly filled sheet is safe. This word empties one. */
export const CLEAR = '(clear)';

export async function exportLines(tx: Tx, orderId: string, format: 'csv' | 'xlsx') {
  const work = await readWork(tx, orderId);
  const columns = work.columns.filter(({ only }) => only !== 'page');
  const rows = (await selectLines(tx, orderId)).map(cellReader(work, columns));
  const table = [columns.map(({ label }) => label), ...rows];
  const name = `order-${work.order.number}.${format}`;
  if (format === 'csv') return { name, type: CSV_TYPE, content: toCsv(table) };
  const widths = columns.map(({ key, choices, input }) =>
    key === 'line' || choices || input === 'date' ? 16 : 32,
  );
  return { name, type: XLSX_TYPE, content: await toXlsx(table, widths) };
}

export type SheetRow = TableRow<string>;

/** Reads an uploaded CSV or xlsx file. The rows are plain JSON, to keep between preview and import. */
export async function readSheet(bytes: Uint8Array): Promise<SheetRow[]> {
  const { draft: _draft, ...headings } = editableHeadings;
  const columns = { line: ['Line', 'Line ID'], ...headings };
  const rows = await readTable(bytes, { columns, required: ['line'] });
  const [first] = rows;
  if (!first) throw new AppError('invalid_input', 'The file has no rows below its header.');
  if (Object.keys(first.cells).length === 1) {
    throw new AppError(
      'invalid_input',
      'The file has no column to import, such as “State” or “URL”.',
    );
  }
  return rows;
}

const editsOf = ({ cells }: SheetRow) =>
  Object.fromEntries(
    Object.entries(cells).flatMap(([key, text]) =>
      text ? [[key, text.toLowerCase() === CLEAR ? '' : text]] : [],
    ),
  );

async function planImport(deps: Deps, tx: Tx, work: Work, rows: SheetRow[]) {
  const { order, columns } = work;
  const labelled = rows.map((row) => {
    const [, ofOrder, number] = /^L ?(\d{1,9}) ?[-–] ?(\d{1,9})$/i.exec(row.cells.line ?? '') ?? [];
    return { ...row, ofOrder: Number(ofOrder), number: Number(number ?? 0) };
  });
  const numbers = sql.param(labelled.map(({ number }) => number));
  const stored = await selectLines(tx, order.id, sql`${lines.number} = any(${numbers})`);
  const byNumber = new Map(stored.map((line) => [line.number, line]));

  const errors: { row: number; message: string }[] = [];
  const rowOf = new Map<string, number>();
  const requests: { line: Line; edits: Record<string, string> }[] = [];
  for (const { ofOrder, number, ...source } of labelled) {
    const { row, cells } = source;
    const line = ofOrder === order.number ? byNumber.get(number) : undefined;
    const label = quote(cells.line ?? '');
    if (!cells.line) errors.push({ row, message: 'Line: it is empty.' });
    else if (!line)
      errors.push({ row, message: `Line: ${label} is not in order ${order.number}.` });
    else if (rowOf.has(line.id)) {
      errors.push({ row, message: `Line: ${label} is also in row ${rowOf.get(line.id)}.` });
    } else {
      rowOf.set(line.id, row);
      requests.push({ line, edits: editsOf(source) });
    }
  }

  const dates = rows.flatMap(({ cells }) => [cells.deliveredOn ?? '', cells.ratedOn ?? '']);
  const plan = await planEdits(deps, tx, work, requests, dayOrderOf(dates));
  for (const { line, key, message } of plan.errors) {
    const label = columns.find((column) => column.key === key)?.label;
    errors.push({ row: rowOf.get(line.id)!, message: `${label}: ${message}` });
  }
  const changes = plan.changes.flatMap((change) =>
    describeChange(work, change).map((cell) => ({ row: rowOf.get(change.after.id)!, ...cell })),
  );
  errors.sort((a, b) => a.row - b.row);
  return {
    plan,
    preview: { rows: rows.length, changedLines: plan.changes.length, changes, errors },
  };
}

export const previewImport = async (deps: Deps, tx: Tx, orderId: string, rows: SheetRow[]) =>
  (await planImport(deps, tx, await readWork(tx, orderId), rows)).preview;

/** Changes every line or, if any row is refused, none. */
export async function applyImport(deps: Deps, tx: Tx, orderId: string, rows: SheetRow[]) {
  const work = await lockWork(tx, orderId);
  const { plan, preview } = await planImport(deps, tx, work, rows);
  const [error] = preview.errors;
  if (error) {
    throw new AppError('invalid_input', `Nothing was imported. Row ${error.row}, ${error.message}`);
  }
  await saveLines(deps, tx, work.order, plan.changes);
  return preview;
}
