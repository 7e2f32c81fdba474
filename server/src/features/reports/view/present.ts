import { addDays, daysBetween, daysOf } from '@local-seo/core/days';
import { figureNotes } from '@local-seo/core/figure-notes';
import { formatDay, formatNumber, formatRange, plural } from '@local-seo/core/format';
import { cardMetrics, metricLabels, type Metric } from '@local-seo/core/metrics';
import { signals } from '@local-seo/core/score';
import { explainSignal, signalLabels } from '@local-seo/core/score-wording';

import type { Report } from '../gather';
import { notes, type Block, type Chart, type ReportView, type Section } from './blocks';
import { changeOf, locationsSection, sitesSection, workSection } from './tables';

function performanceSection({ performance }: Report): Section {
  const { range, figures, series, comparisonSeries, settledDay } = performance;
  const title = 'Profile performance';
  if (figures.views.total === null) {
    return { title, blocks: [notes('There are no figures from Google for this period.')] };
  }
  const days = daysOf(range);
  const chart = (metric: Metric): Chart => ({
    kind: 'line',
    title: `${metricLabels[metric]} a day`,
    labels: days.map((day) => formatDay(day, days.length > 300 ? 'medium' : 'short')),
    values: days.map((_, index) => series.values[metric][index] ?? null),
    previous: comparisonSeries.values[metric],
    settled: daysBetween(range.from, settledDay) + 1,
  });
  const tiles = cardMetrics.map((metric) => {
    const { total, previous, delta } = figures[metric];
    return {
      label: metricLabels[metric],
      text: formatNumber(total),
      change: changeOf(delta),
      detail: previous === null ? undefined : `from ${formatNumber(previous)}`,
    };
  });
  const split = `${formatNumber(figures.searchViews.total)} views came from Google Search and ${formatNumber(figures.mapViews.total)} from Google Maps.`;
  const legend = 'Grey lines show the earlier period.';
  const hasEarlier = comparisonSeries.values.views.some((value) => value !== null);
  return {
    title,
    subtitle: 'How people found you on Google, and what they did next',
    blocks: [
      { kind: 'tiles', tiles },
      { kind: 'charts', charts: [chart('views')], height: 140 },
      { kind: 'charts', charts: cardMetrics.slice(1).map(chart), height: 92 },
      notes(hasEarlier ? `${split} ${legend}` : split, figureNotes(performance).join(' ')),
    ],
  };
}

function scoreSection({ score: { current, trend, locations } }: Report): Section {
  const title = 'Local dominance score';
  if (!current) {
    return { title, blocks: [notes('Collecting data. A score needs four weeks of figures.')] };
  }
  const { change, scored } = current;
  const moved = change ? `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)}` : 'Unchanged';
  const charts: Chart[] = [
    {
      kind: 'bars',
      title: change === null ? 'Out of 100' : `${moved} in four weeks`,
      ring: current.total,
      top: 100,
      bars: signals.map((signal) => ({ label: signalLabels[signal], value: current[signal] })),
    },
    {
      kind: 'line',
      title: 'Week by week',
      top: 100,
      labels: trend.map(({ week }) => formatDay(week, 'short')),
      values: trend.map(({ total }) => total),
    },
  ];
  const week = formatRange({ from: current.week, to: addDays(current.week, 6) });
  const share = scored < locations.length ? `, ${scored} of ${locations.length} locations` : '';
  const reasons = signals.map(
    (signal) => `${signalLabels[signal]}: ${explainSignal(signal, current.inputs).text}`,
  );
  return {
    title,
    subtitle: `Against your own strong weeks. Latest week: ${week}${share}`,
    blocks: [{ kind: 'charts', charts, height: 100 }, notes(...reasons)],
  };
}

function formatWait(minutes: number) {
  if (minutes < 60) return 'within an hour';
  const hours = Math.round(minutes / 60);
  return `in ${hours < 48 ? plural(hours, 'hour') : plural(Math.round(hours / 24), 'day')}`;
}

function reviewsSection({ reviews }: Report): Section {
  const { count, average, replyRate, medianReplyMinutes: wait, allTime, distribution } = reviews;
  const stars = (rating: number | null) => rating?.toFixed(1) ?? '–';
  const tiles = [
    {
      label: 'New reviews',
      text: formatNumber(count),
      detail: `${formatNumber(reviews.perWeek)} a week`,
    },
    { label: 'Rating in this period', text: stars(average), detail: 'out of 5' },
    {
      label: 'Answered',
      text: replyRate === null ? '–' : `${Math.floor(replyRate)}%`,
      detail: wait === null ? undefined : `typically ${formatWait(wait)}`,
    },
    {
      label: 'Rating, all time',
      text: stars(allTime.average),
      detail: plural(allTime.count, 'review'),
    },
  ];
  const ratings: Chart = {
    kind: 'bars',
    title: 'New reviews by rating',
    top: count,
    bars: distribution.map((value, at) => ({ label: plural(at + 1, 'star'), value })).reverse(),
  };
  const charts: Block[] = count > 0 ? [{ kind: 'charts', charts: [ratings], height: 100 }] : [];
  return { title: 'Reviews', blocks: [{ kind: 'tiles', tiles }, ...charts] };
}

export function presentReport(report: Report): ReportView {
  const { brand, subject, performance, locations, today } = report;
  const period = formatRange(performance.range);
  return {
    brand,
    title: subject,
    period,
    subtitle:
      locations.length === 1 ? period : `${period} · ${plural(locations.length, 'location')}`,
    footer: `Prepared ${formatDay(today)}. Profile figures and reviews are Google’s.`,
    sections: [
      performanceSection(report),
      scoreSection(report),
      reviewsSection(report),
      sitesSection(report),
      workSection(report),
      locationsSection(report),
    ].filter((section) => section !== null),
  };
}
