import { stringify } from 'csv-stringify/sync';

export type Cell = string | number | null | undefined;

export const CSV_TYPE = 'text/csv; charset=utf-8';

/**
 * CSV that Excel reads as UTF-8 and in which no text runs as a formula. Pass `isFirstPart: false`
 * for the later parts of a streamed file.
 */
export const toCsv = (rows: Cell[][], { isFirstPart = true } = {}) =>
  stringify(rows, {
    bom: isFirstPart,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
    // A negative number is no formula.
    cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
  });
