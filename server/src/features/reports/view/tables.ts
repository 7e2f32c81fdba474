import { dayOf } from '@local-seo/core/days';
import { formatDelta, type Delta } from '@local-seo/core/delta';
import { formatDay, formatNumber, plural } from '@local-seo/core/format';
import { cardMetrics, metricLabels } from '@local-seo/core/metrics';

import type { Report } from '../gather';
import { notes, type Block, type Section, type Table, type Value } from './blocks';

const MAX_ROWS = 500;

const workNames = { citations: 'Listing', authority: 'Guest post', content: 'Content' };

export const changeOf = (delta: Delta) => ({
  text: formatDelta(delta),
  direction: typeof delta === 'number' ? delta : Number(delta === 'new'),
});

const number = (value: number | null) => ({ text: formatNumber(value) });

function table(columns: Table['columns'], rows: Value[][]): Block[] {
  const cut = notes(`These are the first ${MAX_ROWS} of ${formatNumber(rows.length)} rows.`);
  return [
    { kind: 'table', columns, rows: rows.slice(0, MAX_ROWS) },
    ...(rows.length > MAX_ROWS ? [cut] : []),
  ];
}

export function sitesSection({ sites }: Report): Section | null {
  const rows = sites.flatMap(({ label, lastCrawlAt, ...site }) => {
    if (!lastCrawlAt) return [];
    const counts = [site.healthScore, site.pagesCrawled, site.openIssues, site.fixedIssues];
    return [[{ text: label }, ...counts.map(number), { text: formatDay(dayOf(lastCrawlAt)) }]];
  });
  if (rows.length === 0) return null;
  const columns = [
    { label: 'Website', share: 0.36, isText: true },
    ...['Health', 'Pages', 'Open issues', 'Fixed'].map((label) => ({ label, share: 0.12 })),
    { label: 'Audited', share: 0.16 },
  ];
  const subtitle = 'At the latest audit. Health is out of 100';
  return { title: 'Site health', subtitle, blocks: table(columns, rows) };
}

export function workSection({ work, fixes, sites }: Report): Section | null {
  const labels = new Map(sites.map(({ id, label }) => [id, label]));
  const items = [
    ...work.map(({ product, ...line }) => ({ ...line, kind: workNames[product] })),
    ...fixes.map(({ siteId, day, count }) => ({
      day,
      kind: 'Website fixes',
      title: `${plural(count, 'fix', 'fixes')}, verified on the live site`,
      subject: labels.get(siteId)!,
      url: null,
    })),
  ].sort((a, b) => a.day.localeCompare(b.day));
  if (items.length === 0) return null;
  const columns = Object.entries({ Date: 0.15, Work: 0.15, Delivered: 0.42, For: 0.28 }).map(
    ([label, share]) => ({ label, share, isText: true }),
  );
  const rows = items.map(({ day, kind, title, subject, url }) => [
    { text: formatDay(day) },
    { text: kind },
    { text: title, url: url && /^https?:\/\//i.test(url) ? URL.parse(url)?.href : undefined },
    { text: subject },
  ]);
  const subtitle = 'What went live in this period';
  return { title: 'Work delivered', subtitle, blocks: table(columns, rows) };
}

export function locationsSection({ locations, score }: Report): Section | null {
  if (locations.length < 2) return null;
  const scores = new Map(score.locations.map(({ id, scores: own }) => [id, own?.total]));
  const columns = [
    { label: 'Location', share: 0.38, isText: true },
    ...cardMetrics.map((metric) => ({ label: metricLabels[metric], share: 0.135 })),
    { label: 'Score', share: 0.08 },
  ];
  const rows = locations
    .toSorted((a, b) => (b.figures.views.total ?? -1) - (a.figures.views.total ?? -1))
    .map(({ id, title, figures }) => [
      { text: title },
      ...cardMetrics.map((metric) => {
        const { total, delta } = figures[metric];
        return { ...number(total), change: total === null ? undefined : changeOf(delta) };
      }),
      number(scores.get(id) ?? null),
    ]);
  return { title: 'Locations', subtitle: 'Most viewed first', blocks: table(columns, rows) };
}
