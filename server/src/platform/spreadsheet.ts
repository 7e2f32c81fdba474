import { isUtf8 } from 'node:buffer';

import { AppError } from '@local-seo/core/errors';
import { CsvError, parse } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';

import { readWorkbook } from './workbook';

export const MAX_TABLE_BYTES = 20 * 1024 * 1024;
const MAX_ROWS = 100_000;
const HEADER_WITHIN_ROWS = 50;
const separators = [',', ';', '\t', '|'];

type Grid = string[][];

export interface TableShape<Key extends string> {
  /** The headings that each column may have. Case, spaces and punctuation do not matter. */
  columns: Record<Key, readonly string[]>;
  /** Without these, a row is not the header. */
  required?: readonly NoInfer<Key>[];
  /** Accepts a bare list too, and reads the first cell of each row as this column. */
  withoutHeader?: NoInfer<Key>;
}

export interface TableRow<Key extends string> {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed. A column that the table lacks is absent; an empty cell is `''`. */
  cells: Partial<Record<Key, string>>;
  /** In a list without a header, the whole row: its cells joined by commas. */
  bare?: string;
}

/** For comparing what people type in headings and in cells with a fixed set of values. */
export const looseKey = (text: string) => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

// `toCsv` puts an apostrophe before text that would run as a formula.
const clean = (cell = '') =>
  cell
    .replace(/[\u200b\ufeff\0]/g, '')
    .trim()
    .replace(/^'(?=[=+\-@＝＋－＠])/, '');

const parseText = (text: string, delimiter: string, isPreview = false): Grid =>
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    skip_records_with_error: isPreview,
    to: isPreview ? HEADER_WITHIN_ROWS : MAX_ROWS + 1,
  });

function parseWhole(text: string, delimiter: string) {
  try {
    return parseText(text, delimiter);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw new AppError('invalid_input', `Row ${row} has a quotation mark that is never closed.`);
  }
}

/** Each way to read the input: a workbook's sheets, or a text by each separator. */
async function readingsOf(input: Uint8Array | string) {
  const bytes = Buffer.from(input);
  if (bytes.length > MAX_TABLE_BYTES) {
    throw new AppError('too_large', `The file is larger than ${MAX_TABLE_BYTES / 2 ** 20} MB.`);
  }
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') {
    const message = 'This is an old or password-protected Excel file. Save it as .xlsx or CSV.';
    throw new AppError('invalid_input', message);
  }
  if (signature === '504b0304') {
    return (await readWorkbook(bytes, MAX_ROWS)).map((grid) => ({ top: grid, all: () => grid }));
  }
  const defaultEncoding = isUtf8(bytes) ? 'utf-8' : 'windows-1252';
  const text = decodeBuffer(bytes, { maxBytes: 3, defaultEncoding });
  return separators.map((separator) => ({
    top: parseText(text.slice(0, 200_000), separator, true),
    all: () => parseWhole(text, separator),
  }));
}

/** Reads CSV, TSV, pasted text or xlsx. Titles above the header and empty rows are skipped. */
export async function readTable<Key extends string>(
  input: Uint8Array | string,
  { columns, required = [], withoutHeader }: TableShape<Key>,
): Promise<TableRow<Key>[]> {
  const keys = Object.keys(columns) as Key[];
  const headings = new Map(
    keys.flatMap((key) => columns[key].map((name) => [looseKey(name), key])),
  );
  const readings = await readingsOf(input);
  const [best] = readings
    .flatMap(({ top, all }) =>
      top.slice(0, HEADER_WITHIN_ROWS).map((cells, at) => {
        const header = cells.map((cell) => headings.get(looseKey(cell)));
        return { all, at, header, known: header.filter((key) => key !== undefined) };
      }),
    )
    .filter(({ known }) => known.length > 0 && required.every((key) => known.includes(key)))
    .sort((a, b) => b.known.length - a.known.length);

  const table =
    best ?? (withoutHeader && { all: readings[0]?.all, at: -1, header: [withoutHeader] });
  if (!table) {
    const names = (required.length > 0 ? required : keys).map((key) => `“${columns[key][0]}”`);
    const wanted = names.join(required.length > 0 ? ' and ' : ' or ');
    throw new AppError('invalid_input', `No header row was found. It needs to hold ${wanted}.`);
  }
  const repeated = best?.known.find((key, index) => best.known.indexOf(key) !== index);
  if (repeated) {
    throw new AppError('invalid_input', `Two columns mean “${columns[repeated][0]}”. Remove one.`);
  }

  const grid = table.all?.() ?? [];
  if (grid.length > MAX_ROWS) {
    throw new AppError(
      'too_large',
      `The file has more than ${MAX_ROWS.toLocaleString('en')} rows.`,
    );
  }
  const places = table.header.flatMap((key, index) => (key ? [{ key, index }] : []));
  return grid.flatMap((line, index): TableRow<Key>[] => {
    const cells: TableRow<Key>['cells'] = {};
    // With one column there is nothing to separate, so a comma is part of the text.
    const parts = best?.header.length === 1 ? [line.filter(Boolean).join(', ')] : line;
    for (const place of places) cells[place.key] = clean(parts[place.index]);
    if (!best) {
      const bare = line.map(clean).filter(Boolean).join(', ');
      return bare ? [{ row: index + 1, cells, bare }] : [];
    }
    const isData = index > table.at && Object.values(cells).some(Boolean);
    return isData ? [{ row: index + 1, cells }] : [];
  });
}
