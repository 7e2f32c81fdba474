import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';

import { auditSite } from '@local-seo/audit/audit-site';
import { guardedDispatcher } from '@local-seo/audit/http/guarded-dispatcher';

import { batchesOf } from './batches';
import type { CrawlMessage, CrawlOrder } from './crawl-thread';

const { siteId, allowedOrigins, ...options } = workerData as CrawlOrder;
const send = (message: CrawlMessage) => parentPort!.postMessage(message);

const result = await auditSite({
  ...options,
  dispatcher: guardedDispatcher({ allowedOrigins }),
  onProgress: (progress) => send({ kind: 'progress', progress }),
});

const { issues: _issues, pages, ...rest } = result;
const summary = { ...rest, pages: pages.map(({ url, state }) => ({ url, state })) };
send({ kind: 'summary', summary });

// One batch at a time, so that the API's thread never holds or unpacks the whole result.
for (const batch of batchesOf(siteId, result)) {
  send({ kind: 'batch', batch });
  await once(parentPort!, 'message');
}
send({ kind: 'end' });
