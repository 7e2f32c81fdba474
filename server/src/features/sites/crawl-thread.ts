import { on } from 'node:events';

import type {
  AuditedPage,
  AuditOptions,
  AuditProgress,
  AuditResult,
} from '@local-seo/audit/audit-result';

import { startWorker } from '../../platform/assets';
import type { ReportedPage } from './batches';

export interface CrawlOrder extends Pick<
  AuditOptions,
  'url' | 'maxPages' | 'external' | 'businesses'
> {
  siteId: string;
  allowedOrigins: string[];
}

export interface CrawlSummary extends Omit<AuditResult, 'pages' | 'issues'> {
  pages: Pick<AuditedPage, 'url' | 'state'>[];
}

/** In this order: progress, one summary, batches, the end. */
export type CrawlMessage =
  | { kind: 'progress'; progress: AuditProgress }
  | { kind: 'summary'; summary: CrawlSummary }
  | { kind: 'batch'; batch: ReportedPage[] }
  | { kind: 'end' };

const MAX_HEAP_MB = 1536;

/** Audits a site in a thread of its own, which ends when the caller stops listening. */
export async function* crawlInThread(order: CrawlOrder, signal: AbortSignal) {
  signal.throwIfAborted();
  const worker = startWorker('crawl', import.meta.url, {
    workerData: order,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    for await (const event of on(worker, 'message', { signal, close: ['exit'] })) {
      const message = event[0] as CrawlMessage;
      if (message.kind === 'end') return;
      if (message.kind === 'batch') worker.postMessage('next');
      yield message;
    }
    throw new Error('The audit’s thread ended without a result.');
  } finally {
    await worker.terminate();
  }
}
