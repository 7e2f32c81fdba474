import type { performanceApi } from '@local-seo/core/api/performance';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { client } from '../../platform/api';
import { queryClient } from '../../platform/query-cache';
import { usePeriodQuery, useSelection } from '../../platform/selection';
import { toast } from '../../ui/toast';
import { useWrite } from '../../ui/use-write';

const api = client<typeof performanceApi>();

export const usePerformance = () =>
  useQuery({
    ...api.query('GET /performance', { query: usePeriodQuery() }),
    placeholderData: keepPreviousData,
  });

export const useBreakdown = () =>
  useQuery({
    ...api.query('GET /performance/locations', { query: usePeriodQuery() }),
    placeholderData: keepPreviousData,
  });

function refetchFigures(cancelRefetch: boolean) {
  for (const key of [
    'GET /performance',
    'GET /performance/locations',
    'GET /answers/locations',
    'GET /answers/change',
  ]) {
    void queryClient.invalidateQueries({ queryKey: [key] }, { cancelRefetch });
  }
}

/** Polls while Google's data is arriving, and keeps the figures in step with it. */
export function useSyncStatus() {
  const selection = useSelection();
  const { data: sync } = useQuery({
    ...api.query('GET /sync', { query: selection }),
    refetchInterval({ state: { data } }) {
      if (data?.pending) return data.done === 0 ? 400 : 1500;
      return data?.problems.length ? 30_000 : false;
    },
  });
  const { data: figures, isPlaceholderData } = usePerformance();
  const { done, pending } = sync ?? {};
  const behind = !isPlaceholderData && !!figures && figures.locations.withData < (done ?? 0);

  const last = useRef({ selection, done, pending });
  useEffect(() => {
    const before = last.current;
    last.current = { selection, done, pending };
    const watched = before.selection === selection && before.done !== undefined;
    const moved = watched && (before.done !== done || before.pending !== pending);
    // Scores and reviews have arrived meanwhile too.
    if (moved && pending === 0) void queryClient.invalidateQueries();
    else if (moved || behind) refetchFigures(pending === 0);
  }, [selection, done, pending, behind]);

  return sync;
}

/** Asks Google again, at most every 15 minutes for each location. */
export function useRefresh() {
  const body = useSelection();
  return useWrite(() => api('POST /sync', { body }), {
    onSuccess: ({ queued }) => queued === 0 && toast('Google was checked moments ago'),
  });
}
