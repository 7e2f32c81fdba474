import { DAY_MS, lengthOf, type Day, type DayRange } from '@local-seo/core/days';
import type { MetricDays } from '@local-seo/core/metric-days';
import { storedMetrics, type StoredMetric } from '@local-seo/core/metrics';
import { z } from 'zod';

import type { GoogleClient } from './client';
import { GoogleError } from './errors';

const sources = {
  BUSINESS_IMPRESSIONS_DESKTOP_SEARCH: 'searchViews',
  BUSINESS_IMPRESSIONS_MOBILE_SEARCH: 'searchViews',
  BUSINESS_IMPRESSIONS_DESKTOP_MAPS: 'mapViews',
  BUSINESS_IMPRESSIONS_MOBILE_MAPS: 'mapViews',
  CALL_CLICKS: 'calls',
  WEBSITE_CLICKS: 'websiteClicks',
  BUSINESS_DIRECTION_REQUESTS: 'directions',
} satisfies Record<string, StoredMetric>;
const dailyMetrics = Object.keys(sources) as (keyof typeof sources)[];

const seriesSchema = z.object({
  dailyMetric: z.enum(dailyMetrics),
  timeSeries: z
    .object({
      datedValues: z
        .array(
          z.object({
            date: z.object({ year: z.number(), month: z.number(), day: z.number() }),
            // An int64 as a string, left out when it is zero.
            value: z
              .string()
              .regex(/^\d{1,9}$/)
              .optional(),
          }),
        )
        .default([]),
    })
    .prefault({}),
});

const replySchema = z.object({
  multiDailyMetricTimeSeries: z.array(z.object({ dailyMetricTimeSeries: z.array(seriesSchema) })),
});

function dateQuery(prefix: string, day: Day) {
  const [year, month, date] = day.split('-').map(Number);
  return { [`${prefix}.year`]: year, [`${prefix}.month`]: month, [`${prefix}.day`]: date };
}

export async function fetchMetrics(google: GoogleClient, googleName: string, range: DayRange) {
  const query = {
    dailyMetrics,
    ...dateQuery('dailyRange.startDate', range.from),
    ...dateQuery('dailyRange.endDate', range.to),
  };
  const reply = await google('fetchDailyMetrics', { name: googleName, query }, replySchema);
  const series = reply.multiDailyMetricTimeSeries.flatMap((part) => part.dailyMetricTimeSeries);
  // Storing zeros for a metric that Google left out would read as a collapse.
  if (series.length !== dailyMetrics.length) {
    throw new GoogleError('delayed', 'Google left out a metric.');
  }

  const counts = new Uint32Array(lengthOf(range) * storedMetrics.length);
  const start = Date.parse(range.from);
  for (const { dailyMetric, timeSeries } of series) {
    const column = storedMetrics.indexOf(sources[dailyMetric]);
    for (const { date, value } of timeSeries.datedValues) {
      const row = (Date.UTC(date.year, date.month - 1, date.day) - start) / DAY_MS;
      // A typed array ignores a day outside the range.
      counts[row * storedMetrics.length + column]! += Number(value ?? 0);
    }
  }
  return { from: range.from, counts } satisfies MetricDays;
}
