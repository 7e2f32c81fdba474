import type { AuditedPage, AuditIssue, AuditResult } from '@local-seo/audit/audit-result';
import { ruleCatalogue } from '@local-seo/audit/rule-catalogue';
import { toCsv } from '../../platform/csv';

const batchSize = 500;
const examplesShown = 3;

function* batches<Item>(items: Item[]) {
  for (let start = 0; start < items.length; start += batchSize) {
    yield { batch: items.slice(start, start + batchSize), isFirst: start === 0 };
  }
}

/** One page or issue a line, in pieces, so that a large result is never held as one string. */
export function* asJson(result: AuditResult) {
  const { pages, issues } = result;
  yield JSON.stringify(
    result,
    ['siteUrl', 'outcome', 'message', 'cms', 'healthScore', 'pagesCrawled'],
    2,
  ).slice(0, -2);
  const answered = ({ state, status }: AuditedPage) => status !== null && state !== 'redirected';
  const lists = {
    pages: pages.filter(answered),
    otherAddresses: pages.filter((page) => !answered(page)),
    issues,
  };
  for (const [name, items] of Object.entries<object[]>(lists)) {
    yield `,\n  "${name}": [`;
    for (const { batch, isFirst } of batches(items)) {
      yield (isFirst ? '' : ',') + batch.map((item) => `\n    ${JSON.stringify(item)}`).join(',');
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}

const columns: (keyof AuditIssue)[] = [
  'type',
  'rule',
  'severity',
  'pageUrl',
  'element',
  'currentValue',
  'proposedValue',
  'detail',
];

export function* asCsv({ issues }: AuditResult) {
  yield toCsv([columns]);
  for (const { batch } of batches(issues)) {
    const rows = batch.map((issue) => columns.map((column) => issue[column]));
    yield toCsv(rows, { isFirstPart: false });
  }
}

/** A crawled page must not be able to send commands to the terminal. */
const printable = (text: string) => text.replace(/\p{Cc}+/gu, ' ');

const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

function* examples<Item>(items: Item[], linesOf: (item: Item) => (string | false | null)[]) {
  for (const item of items.slice(0, examplesShown)) {
    for (const line of linesOf(item)) if (line) yield `    ${printable(line)}\n`;
  }
  if (items.length > examplesShown) yield `    and ${items.length - examplesShown} more\n`;
}

export function* asSummary({
  siteUrl,
  healthScore,
  pagesCrawled,
  message,
  pages,
  issues,
}: AuditResult) {
  yield `${siteUrl}\nHealth score: ${healthScore} of 100\n`;
  yield `${counted(pagesCrawled, 'page')} crawled, ${counted(issues.length, 'issue')}\n`;
  if (message) yield `Capped: ${message}\n`;

  for (const rule of ruleCatalogue.toSorted((a, b) => b.weight - a.weight)) {
    const found = issues.filter((issue) => issue.rule === rule.id);
    if (found.length === 0) continue;
    yield `\n${rule.title}: ${found.length} (${rule.severity}, ${rule.id})\n  ${rule.fix}\n`;
    yield* examples(found, ({ pageUrl, element, detail, proposedValue }) => [
      element ? `${pageUrl} → ${element}` : pageUrl,
      detail && `  ${detail}`,
      proposedValue && `  Proposed: ${proposedValue}`,
    ]);
  }

  const unread = pages.filter(({ state }) =>
    ['failed', 'blocked', 'needsRendering'].includes(state),
  );
  if (unread.length > 0) yield `\nNot read, and so not judged: ${counted(unread.length, 'page')}\n`;
  yield* examples(unread, ({ url, problem }) => [url, `  ${problem}`]);
  if (issues.length > 0) yield '\nAdd --json or --csv for every issue.\n';
}
