import { dayOf } from '@local-seo/core/days';
import { AppError } from '@local-seo/core/errors';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { Cell } from './csv';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const MAX_UNPACKED_BYTES = 80 * 1024 * 1024;
const MAX_CELLS = 5_000_000;

const tooLarge = () =>
  new AppError('too_large', 'The workbook is too large. Keep only the sheet that you need.');

/**
 * The reader builds every cell up to the last, so a small file could fill the memory. This packs
 * the workbook again within known sizes, and without the cells that hold only formatting.
 */
function withinLimits(bytes: Uint8Array, maxRows: number) {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      if ((unpacked += originalSize) > MAX_UNPACKED_BYTES) throw tooLarge();
      return true;
    },
  });
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (!xml.includes('sheetData')) continue;
    const sheet = xml
      .replace(/<(?:\w+:)?(?:c|dimension) [^<>]*\/>/g, '')
      .replace(/<(?:\w+:)?row [^<>]*(?:\/>|><\/(?:\w+:)?row>)/g, '');
    let [width, height] = [1, 0];
    for (const [, letters = '', row] of sheet.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)/g)) {
      const column = letters.split('').reduce((sum, l) => sum * 26 + l.charCodeAt(0) - 64, 0);
      [width, height] = [Math.max(width, column), Math.max(height, Number(row))];
    }
    if (height > maxRows || (cells += width * height) > MAX_CELLS) throw tooLarge();
    parts[name] = strToU8(sheet);
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

const asText = (cell: unknown) =>
  cell instanceof Date ? dayOf(cell) : String((cell as Cell | boolean) ?? '');

/** Every sheet as rows of text. A date becomes `YYYY-MM-DD`. */
export async function readWorkbook(bytes: Uint8Array, maxRows: number): Promise<string[][][]> {
  const { default: read } = await import('read-excel-file/node');
  try {
    const sheets = await read(withinLimits(bytes, maxRows));
    return sheets.map(({ data }) => data.map((row) => row.map(asText)));
  } catch (error) {
    if (error instanceof AppError) throw error;
    const message = 'The file is damaged, or is not an .xlsx workbook. Save it as .xlsx or CSV.';
    throw new AppError('invalid_input', message);
  }
}

/** A workbook with a frozen header row. Text is stored as text, so it never runs as a formula. */
export async function toXlsx([header = [], ...rows]: Cell[][], widths: number[]) {
  const { default: write } = await import('write-excel-file/node');
  const top = header.map((value) => ({ value: value ?? '', fontWeight: 'bold' as const }));
  const options = { stickyRowsCount: 1, columns: widths.map((width) => ({ width })) };
  return new Uint8Array(await write([top, ...rows], options).toBuffer());
}
