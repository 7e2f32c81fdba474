import { parentPort } from 'node:worker_threads';

import type { Report } from './gather';
import { setReport } from './pdf/set-report';
import { presentReport } from './view/present';

// A failure ends the thread, and reaches its owner as an `error` event.
parentPort!.on('message', async (report: Report) => {
  parentPort!.postMessage(await setReport(presentReport(report)));
});
