import { createHash } from 'node:crypto';

import type { AuditedPage, AuditIssue, AuditResult } from '@local-seo/audit/audit-result';

export interface ReportedIssue extends Omit<AuditIssue, 'severity'> {
  id: string;
}

export interface ReportedPage extends Pick<
  AuditedPage,
  'url' | 'status' | 'title' | 'description' | 'problem'
> {
  id: string;
  /** Null for a page that this crawl did not come across. */
  state: AuditedPage['state'] | null;
  issues: ReportedIssue[];
}

/** One transaction's worth of rows. The embedded database answers nobody else meanwhile. */
export const BATCH_ROWS = 500;
const MAX_TEXT = 5000;

/** A version 8 UUID that is the same whenever the parts are. */
function derivedId(...parts: (string | null)[]) {
  const hex = createHash('sha256').update(JSON.stringify(parts)).digest('hex');
  const [a, b, c, d, e] = [
    [0, 8],
    [8, 12],
    [12, 15],
    [15, 18],
    [18, 30],
  ].map((range) => hex.slice(...range));
  return `${a}-${b}-8${c}-8${d}-${e}`;
}

/** PostgreSQL refuses NUL and half a surrogate pair, and a page's text can hold both. */
const storable = (text: string | null) =>
  text && text.slice(0, MAX_TEXT).replace(/[\0\p{Cs}]/gu, '\ufffd');

/** Cuts a result into batches of whole pages, each page with its issues. */
export function* batchesOf(siteId: string, result: AuditResult): Generator<ReportedPage[]> {
  const issuesOf = new Map(result.pages.map(({ url }) => [url, [] as AuditIssue[]]));
  for (const issue of result.issues) issuesOf.get(issue.pageUrl)?.push(issue);

  let batch: ReportedPage[] = [];
  let rows = 0;
  for (const { url, state, status, title, description, problem } of result.pages) {
    const id = derivedId(siteId, url);
    const issues = issuesOf.get(url)!.map((issue) => ({
      id: derivedId(id, issue.rule, issue.element),
      type: issue.type,
      rule: issue.rule,
      weight: issue.weight,
      pageUrl: url,
      element: storable(issue.element),
      currentValue: storable(issue.currentValue),
      proposedValue: storable(issue.proposedValue),
      detail: storable(issue.detail),
      relatedUrl: storable(issue.relatedUrl),
    }));
    const texts = {
      title: storable(title),
      description: storable(description),
      problem: storable(problem),
    };
    batch.push({ id, url, state, status, ...texts, issues });
    rows += 1 + issues.length;
    if (rows < BATCH_ROWS) continue;
    yield batch;
    [batch, rows] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}
