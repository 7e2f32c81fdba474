import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

import { startWorker } from '../../platform/assets';
import { MINUTE } from '../../platform/clock';
import type { Report } from './gather';

const DEADLINE = 2 * MINUTE;
/** The thread keeps its fonts for the next report, and gives their memory back after this. */
const IDLE = 5 * MINUTE;

const inTurn = pLimit(1);
let worker: Worker | undefined;
let idleTimer: NodeJS.Timeout | undefined;

function stop() {
  void worker?.terminate();
  worker = undefined;
}

/** Typesets in a thread, one report at a time, so that the API never waits for it. */
export const renderPdf = (report: Report) =>
  inTurn(async () => {
    clearTimeout(idleTimer);
    const thread = (worker ??= startWorker('pdf', import.meta.url));
    try {
      thread.ref();
      thread.postMessage(report);
      const [pdf] = await once(thread, 'message', { signal: AbortSignal.timeout(DEADLINE) });
      thread.unref();
      idleTimer = setTimeout(stop, IDLE).unref();
      return pdf as Uint8Array<ArrayBuffer>;
    } catch (error) {
      stop();
      throw error;
    }
  });
