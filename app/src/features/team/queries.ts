import type { ActivityKind, teamApi } from '@local-seo/core/api/team';
import { useInfiniteQuery } from '@tanstack/react-query';

import { client } from '../../platform/api';

export const api = client<typeof teamApi>();

export const useActivity = (kind: ActivityKind | undefined) =>
  useInfiniteQuery({
    queryKey: ['GET /activity', kind],
    queryFn: ({ pageParam }) => api('GET /activity', { query: { kind, after: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next ?? undefined,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
  });
