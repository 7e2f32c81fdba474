import type { AlertFilter, alertsApi } from '@local-seo/core/api/alerts';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { client } from '../../platform/api';
import { queryClient } from '../../platform/query-cache';

export const api = client<typeof alertsApi>();

const POLL_MS = 60_000;

export const useUnreadCount = () =>
  useQuery({ ...api.query('GET /alerts/unread'), refetchInterval: POLL_MS }).data?.count ?? 0;

export const useAlerts = (filters: AlertFilter & { unread?: 'true' }) =>
  useInfiniteQuery({
    queryKey: ['GET /alerts', filters],
    queryFn: ({ pageParam }) =>
      api('GET /alerts', { query: { ...filters, before: pageParam ?? undefined } }),
    initialPageParam: null as number | null,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ alerts }) => alerts),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });

function refreshAlerts() {
  void queryClient.invalidateQueries({ queryKey: ['GET /alerts'] });
  void queryClient.invalidateQueries({ queryKey: ['GET /alerts/unread'] });
}

export async function markRead(alertId: string) {
  const alert = await api('POST /alerts/{alertId}/read', { params: { alertId } });
  refreshAlerts();
  return alert;
}
