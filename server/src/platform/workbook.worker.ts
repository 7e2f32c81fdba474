import { parentPort, workerData } from 'node:worker_threads';

import { dayOf } from '@local-seo/core/days';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import read from 'read-excel-file/node';

import type { Cell } from './csv';
import type { WorkbookAnswer } from './workbook';

const MAX_UNPACKED_BYTES = 80 * 1024 * 1024;
const MAX_CELLS = 5_000_000;

/** No cell or tag is this long, and the reader would never get past one. */
const ENDLESS_STRETCH = /<[^<]{250000}/;

class TooLarge extends Error {}

/**
 * The reader builds every cell up to the last, so a small file could fill the memory. This packs
 * the workbook again within known sizes, and without the cells that hold only formatting.
 */
function withinLimits(bytes: Uint8Array, maxRows: number) {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      if ((unpacked += originalSize) > MAX_UNPACKED_BYTES) throw new TooLarge();
      return true;
    },
  });
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (ENDLESS_STRETCH.test(xml)) throw new Error('A tag or a text has no end.');
    if (!xml.includes('sheetData')) continue;
    const sheet = xml
      .replace(/<(?:\w+:)?(?:c|dimension) [^<>]*\/>/g, '')
      .replace(/<(?:\w+:)?row [^<>]*(?:\/>|><\/(?:\w+:)?row>)/g, '');
    let [width, height] = [1, 0];
    for (const [, letters = '', row] of sheet.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)/g)) {
      const column = letters.split('').reduce((sum, l) => sum * 26 + l.charCodeAt(0) - 64, 0);
      [width, height] = [Math.max(width, column), Math.max(height, Number(row))];
    }
    if (height > maxRows || (cells += width * height) > MAX_CELLS) throw new TooLarge();
    parts[name] = strToU8(sheet);
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

const asText = (cell: unknown) =>
  cell instanceof Date ? dayOf(cell) : String((cell as Cell | boolean) ?? '');

async function readSheets(bytes: Uint8Array, maxRows: number): Promise<WorkbookAnswer> {
  try {
    const sheets = await read(withinLimits(bytes, maxRows));
    return sheets.map(({ data }) => data.map((row) => row.map(asText)));
  } catch (error) {
    return error instanceof TooLarge ? 'tooLarge' : 'damaged';
  }
}

const { bytes, maxRows } = workerData as { bytes: Uint8Array; maxRows: number };
parentPort!.postMessage(await readSheets(bytes, maxRows));
