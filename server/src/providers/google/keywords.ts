import { MAX_TERMS } from '@local-seo/core/answers/search-terms';
import { z } from 'zod';

import { pages, type GoogleClient } from './client';

// An int64 as a string.
const countSchema = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);

const pageSchema = z.object({
  searchKeywordsCounts: z
    .array(
      z.object({
        searchKeyword: z.string().default(''),
        insightsValue: z
          .object({ value: countSchema.optional(), threshold: countSchema.optional() })
          .prefault({}),
      }),
    )
    .default([]),
  nextPageToken: z.string().optional(),
});

/** One month's largest search terms. Google sums over a range, so each month is asked for alone. */
export async function fetchKeywords(google: GoogleClient, googleName: string, yearMonth: string) {
  const [year, month] = yearMonth.split('-').map(Number);
  const query = {
    'monthlyRange.startMonth.year': year,
    'monthlyRange.startMonth.month': month,
    'monthlyRange.endMonth.year': year,
    'monthlyRange.endMonth.month': month,
    pageSize: 100,
  };
  const fetchPage = (pageToken?: string) =>
    google('listKeywords', { name: googleName, query: { ...query, pageToken } }, pageSchema);

  const keywords = new Map<string, { term: string; value: number; isThreshold: boolean }>();
  for await (const page of pages(fetchPage)) {
    for (const { searchKeyword: term, insightsValue } of page.searchKeywordsCounts) {
      const value = insightsValue.value ?? insightsValue.threshold;
      const isThreshold = insightsValue.value === undefined;
      if (term && value) keywords.set(term, { term, value, isThreshold });
    }
    if (keywords.size >= MAX_TERMS) break;
  }
  return [...keywords.values()].slice(0, MAX_TERMS);
}
