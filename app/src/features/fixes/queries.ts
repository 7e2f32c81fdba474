import type { cmsApi } from '@local-seo/core/api/cms';
import type { fixesApi } from '@local-seo/core/api/fixes';
import type { FixState } from '@local-seo/core/fixes';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { client } from '../../platform/api';
import { platform } from '../../platform/device';
import { queryClient } from '../../platform/query-cache';

export const api = client<typeof cmsApi & typeof fixesApi>();

export const useConnection = (siteId: string) =>
  useQuery(api.query('GET /sites/{siteId}/cms', { params: { siteId } }));

export type Counts = Partial<Record<FixState, number>>;

export const countOf = (counts: Counts, ...states: FixState[]) =>
  states.reduce((sum, state) => sum + (counts[state] ?? 0), 0);

const LIST = 'GET /sites/{siteId}/fixes';

const lastCounts = new Map<string, string>();

/** Fixes finish on the server, so a change in their counts is what refreshes issues and the score. */
function noticeProgress(siteId: string, counts: Counts) {
  const [previous, current] = [lastCounts.get(siteId), JSON.stringify(counts)];
  lastCounts.set(siteId, current);
  if (previous === current) return;
  void queryClient.invalidateQueries({
    predicate: ({ queryKey: [key] }) =>
      /^GET \/(sites|issues)/.test(String(key)) && !/\/(fixes|cms)/.test(String(key)),
  });
}

function pollInterval(counts: Counts = {}) {
  if (countOf(counts, 'applying', 'undoing') > 0) return 1500;
  return countOf(counts, 'awaitingPayment', 'awaitingPublish') > 0 ? 3000 : false;
}

/** A site's fixes, kept fresh while any is under way. */
export function useFixes(siteId: string, filter: { issue?: string; state?: FixState } = {}) {
  return useInfiniteQuery({
    queryKey: [LIST, siteId, filter],
    async queryFn({ pageParam }) {
      const cursor = pageParam ?? undefined;
      const page = await api(LIST, { params: { siteId }, query: { ...filter, cursor } });
      noticeProgress(siteId, page.counts);
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
    refetchInterval: ({ state }) => pollInterval(state.data?.pages[0]?.counts),
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page.items),
      counts: pages[0]?.counts ?? {},
    }),
  });
}

interface Choice {
  items: { issueId: string; value: string }[];
  publish?: boolean;
}

export const startFixes = (siteId: string, choice: Choice) =>
  api('POST /sites/{siteId}/fixes', { params: { siteId }, body: { ...choice, platform } });
