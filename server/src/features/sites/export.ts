import { issueStatus, issueTypeNames } from '@local-seo/core/sites';
import { and, eq, not } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { toCsv, type Cell } from '../../platform/csv';
import { anyOf } from '../../platform/database/columns';
import type { Download } from '../../platform/feature';
import { byAddress } from './issues';
import { findSite } from './lookup';
import type { StoredIssue } from './reconcile';
import { ruleOf } from './rules';
import { issues } from './schema';

const ROWS_AT_ONCE = 1000;

const columns: Record<string, (issue: StoredIssue) => Cell> = {
  Page: ({ pageUrl }) => pageUrl,
  Issue: (issue) => ruleOf(issue).title,
  Status: issueStatus,
  Severity: (issue) => ruleOf(issue).severity,
  Type: ({ type }) => issueTypeNames[type],
  Element: ({ element }) => element,
  Detail: ({ detail }) => detail,
  'Current value': ({ currentValue }) => currentValue,
  'Proposed value': ({ proposedValue }) => proposedValue,
  'How to fix': (issue) => ruleOf(issue).fix,
  'Found (UTC)': ({ foundAt }) => foundAt.toISOString().slice(0, 10),
  'Fixed (UTC)': ({ fixedAt }) => fixedAt?.toISOString().slice(0, 10),
  Rule: ({ rule }) => rule,
};

/** Streams the file, so that a slow download holds neither a transaction nor every row. */
export async function exportIssues({ db }: Deps, actor: Actor, siteId: string): Promise<Download> {
  const { site, order } = await db.tenant(actor, async (tx) => ({
    site: await findSite(tx, siteId),
    order: await tx
      .select({ id: issues.id })
      .from(issues)
      .where(and(eq(issues.siteId, siteId), not(issues.retired)))
      .orderBy(byAddress),
  }));

  const content = new ReadableStream({
    start: (stream) => stream.enqueue(Buffer.from(toCsv([Object.keys(columns)]))),
    async pull(stream) {
      const ids = order.splice(0, ROWS_AT_ONCE).map(({ id }) => id);
      if (ids.length === 0) return stream.close();
      const rows = await db.tenant(actor, (tx) =>
        tx.select().from(issues).where(anyOf(issues.id, ids)).orderBy(byAddress),
      );
      const cells = rows.map((issue) => Object.values(columns).map((cell) => cell(issue)));
      stream.enqueue(Buffer.from(toCsv(cells, { isFirstPart: false })));
    },
  });
  return { name: `${site.label.replace(/[^\w.-]+/g, '-')}-issues.csv`, content };
}
