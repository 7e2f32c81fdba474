import { Hono } from 'hono';
import type { Context } from 'hono';
import { isVerified } from './directory';
import type { Directory } from './directory';
import { errors, invalidArgument } from './errors';
import { managedLocation } from './gate';
import type { SignedIn } from './gate';
import { pageOf, unlessEmpty } from './paging';
import type { DayMetrics, Location } from './types';

const DAY_MS = 86_400_000;
const HISTORY_DAYS = 548;
const LONGEST_RANGE_DAYS = 3660;
const KEYWORD_THRESHOLD = 15;

const metricFields: Record<string, keyof DayMetrics | null> = {
  BUSINESS_IMPRESSIONS_DESKTOP_SEARCH: 'searchDesktop',
  BUSINESS_IMPRESSIONS_MOBILE_SEARCH: 'searchMobile',
  BUSINESS_IMPRESSIONS_DESKTOP_MAPS: 'mapsDesktop',
  BUSINESS_IMPRESSIONS_MOBILE_MAPS: 'mapsMobile',
  CALL_CLICKS: 'calls',
  WEBSITE_CLICKS: 'websiteClicks',
  BUSINESS_DIRECTION_REQUESTS: 'directions',
  BUSINESS_CONVERSATIONS: null,
  BUSINESS_BOOKINGS: null,
  BUSINESS_FOOD_MENU_CLICKS: null,
  BUSINESS_FOOD_ORDERS: null,
};

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Reads a date that is spread over several parameters, spelt in either of Google's ways. */
function dateParameter(c: Context, name: string, hasDay: boolean) {
  const query = new Map(Object.entries(c.req.query()).map(([key, v]) => [snakeCase(key), v]));
  const part = (unit: string) => Number(query.get(snakeCase(`${name}.${unit}`)));
  const date = new Date(Date.UTC(part('year'), part('month') - 1, hasDay ? part('day') : 1));
  if (date.getUTCMonth() !== part('month') - 1) {
    throw invalidArgument(snakeCase(name), 'A valid date is required');
  }
  return date.getTime();
}

// Imports ask for the same days again and again, and formatting dates is most of the work.
const calendar = new Map<number, ReturnType<typeof describeDay>>();

function describeDay(time: number) {
  const text = new Date(time).toISOString().slice(0, 10);
  const [year, month, day] = text.split('-').map(Number);
  return { time, text, json: JSON.stringify({ year, month, day }) };
}

function daysAsked(c: Context, start: string, end: string, hasDay: boolean) {
  const first = dateParameter(c, start, hasDay);
  const length = (dateParameter(c, end, hasDay) - first) / DAY_MS + 1;
  if (length < 1 || length > LONGEST_RANGE_DAYS) {
    throw invalidArgument(snakeCase(start), 'Invalid range');
  }
  return Array.from({ length }, (_, index) => {
    const time = first + index * DAY_MS;
    const day = calendar.get(time) ?? describeDay(time);
    calendar.set(time, day);
    return day;
  });
}

/** Days that are too old, too new or before the location existed all look like zeros. */
function metricsOn(day: { time: number; text: string }, location: Location, now: Date): DayMetrics {
  const age = Math.floor((now.getTime() - day.time) / DAY_MS);
  const reported =
    age >= location.lagDays && age <= HISTORY_DAYS && day.text >= (location.historyStart ?? '');
  return reported ? location.metrics(day.text) : {};
}

function keywordCounts({ keywords }: Location, months: string[]) {
  const counts = new Map<string, number>();
  for (const month of months) {
    for (const { keyword, count } of Array.isArray(keywords) ? keywords : keywords(month)) {
      if (count > 0) counts.set(keyword, (counts.get(keyword) ?? 0) + count);
    }
  }
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .map(([searchKeyword, count]) => ({
      searchKeyword,
      insightsValue:
        count < KEYWORD_THRESHOLD
          ? { threshold: String(KEYWORD_THRESHOLD) }
          : { value: String(count) },
    }));
}

export function performanceRoutes(directory: Directory, now: () => Date) {
  function reporting(c: Context<SignedIn>, id: string) {
    const location = managedLocation(directory, c.var.user, id);
    if (!isVerified(location)) throw errors.forbidden();
    return location;
  }

  return new Hono<SignedIn>()
    .get('/v1/locations/:call{\\d+:fetchMultiDailyMetricsTimeSeries}', (c) => {
      const location = reporting(c, c.req.param('call').replace(/:.*/, ''));
      const metrics = c.req.queries('dailyMetrics') ?? c.req.queries('daily_metrics');
      if (!metrics?.every((metric) => metric in metricFields)) {
        throw invalidArgument('daily_metrics', 'At least one known metric is required');
      }
      const at = now();
      const days = daysAsked(c, 'dailyRange.startDate', 'dailyRange.endDate', true);
      const counts = days.map((day) => metricsOn(day, location, at));
      const series = metrics.map((metric) => {
        const field = metricFields[metric];
        const values = days.map(({ json }, index) => {
          const count = field && counts[index]?.[field];
          return count ? `{"date":${json},"value":"${count}"}` : `{"date":${json}}`;
        });
        return `{"dailyMetric":"${metric}","timeSeries":{"datedValues":[${values.join()}]}}`;
      });
      const body = `{"multiDailyMetricTimeSeries":[{"dailyMetricTimeSeries":[${series.join()}]}]}`;
      return c.body(body, 200, { 'content-type': 'application/json' });
    })
    .get('/v1/locations/:id/searchkeywords/impressions/monthly', (c) => {
      const location = reporting(c, c.req.param('id'));
      const firstMonth = location.historyStart?.slice(0, 7) ?? '';
      // A month is reported once it is over.
      const months = daysAsked(c, 'monthlyRange.startMonth', 'monthlyRange.endMonth', false)
        .filter(({ text }) => text.endsWith('-01'))
        .map(({ text }) => text.slice(0, 7))
        .filter((month) => month >= firstMonth && month < now().toISOString().slice(0, 7));
      const { items, nextPageToken } = pageOf(keywordCounts(location, months), c.req.query(), {
        usual: 100,
        most: 100,
      });
      return c.json({ searchKeywordsCounts: unlessEmpty(items), nextPageToken });
    });
}
