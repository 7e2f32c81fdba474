import { once } from 'node:events';

import { AppError } from '@local-seo/core/errors';
import pLimit from 'p-limit';

import { startWorker } from './assets';
import type { Cell } from './csv';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export type WorkbookAnswer = string[][][] | 'tooLarge' | 'damaged';

const DEADLINE_MS = 30_000;
const MAX_HEAP_MB = 1024;
const inTurn = pLimit(2);

/** A small file can keep the reader busy for ever, so it runs in a thread that can be ended. */
async function readInThread(bytes: Uint8Array, maxRows: number): Promise<WorkbookAnswer> {
  const worker = startWorker('workbook', import.meta.url, {
    workerData: { bytes, maxRows },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    const [answer] = await once(worker, 'message', { signal: AbortSignal.timeout(DEADLINE_MS) });
    return answer as WorkbookAnswer;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ABORT_ERR' || code === 'ERR_WORKER_OUT_OF_MEMORY') return 'tooLarge';
    throw error;
  } finally {
    await worker.terminate();
  }
}

/** Every sheet as rows of text. A date becomes `YYYY-MM-DD`. */
export async function readWorkbook(bytes: Uint8Array, maxRows: number) {
  const answer = await inTurn(readInThread, bytes, maxRows);
  if (answer === 'tooLarge') {
    throw new AppError(
      'too_large',
      'The workbook is too large. Keep only the sheet that you need.',
    );
  }
  if (answer === 'damaged') {
    const message = 'The file is damaged, or is not an .xlsx workbook. Save it as .xlsx or CSV.';
    throw new AppError('invalid_input', message);
  }
  return answer;
}

/** A workbook with a frozen header row. Text is stored as text, so it never runs as a formula. */
export async function toXlsx([header = [], ...rows]: Cell[][], widths: number[]) {
  const { default: write } = await import('write-excel-file/node');
  const top = header.map((value) => ({ value: value ?? '', fontWeight: 'bold' as const }));
  const options = { stickyRowsCount: 1, columns: widths.map((width) => ({ width })) };
  return new Uint8Array(await write([top, ...rows], options).toBuffer());
}
