import type { RequestOf } from '@local-seo/core/api/endpoint';
import type { Review, ReviewDetail, ReviewPage, reviewsApi } from '@local-seo/core/api/reviews';
import type { teamApi } from '@local-seo/core/api/team';
import { defaultReplySettings } from '@local-seo/core/reviews/reply';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';

import { client } from '../../platform/api';
import { queryClient } from '../../platform/query-cache';
import { useCan } from '../../platform/session';

export const api = client<typeof reviewsApi>();

export type Filter = RequestOf<(typeof reviewsApi)['GET /reviews/export']>['query'];
type Pages = InfiniteData<ReviewPage>;

const LISTS = { queryKey: ['GET /reviews'] };
/** A refetch asks for every loaded page again, so a long list waits for the user's refresh. */
const MOST_PAGES_POLLED = 5;

const reviewsIn = (data: Pages | undefined) => data?.pages.flatMap((page) => page.reviews) ?? [];
const isSending = (review: Review | undefined) => review?.draft?.state === 'sending';

export const useReviews = (filter: Filter) =>
  useInfiniteQuery({
    queryKey: [...LISTS.queryKey, filter],
    queryFn: ({ pageParam }) =>
      api('GET /reviews', { query: { ...filter, after: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: reviewsIn,
    placeholderData: keepPreviousData,
    meta: { persist: !filter.search },
    refetchInterval({ state: { data } }) {
      if (reviewsIn(data).some(isSending)) return 3000;
      return (data?.pages.length ?? 0) <= MOST_PAGES_POLLED && 60_000;
    },
  });

export const refetchLists = () =>
  Promise.all(
    [LISTS, { queryKey: ['GET /reviews/summary'] }].map((key) =>
      queryClient.invalidateQueries(key),
    ),
  );

const reviewQuery = (reviewId: string) =>
  api.query('GET /reviews/{reviewId}', { params: { reviewId } });

/** Starts from a list's copy, so that it opens at once, and offline too. */
export const useReview = (reviewId: string) =>
  useQuery({
    ...reviewQuery(reviewId),
    staleTime: 0,
    initialData: () => {
      const listed = queryClient
        .getQueriesData<Pages>(LISTS)
        .flatMap(([, data]) => reviewsIn(data));
      const review = listed.find(({ id }) => id === reviewId);
      return review && { ...review, recentReplies: [] };
    },
    // Its age is unknown, so the copy is not saved as if it were new.
    initialDataUpdatedAt: 1,
    refetchInterval: ({ state: { data } }) =>
      isSending(data) ? 700 : data?.reply?.state === 'pending' && 15_000,
  });

/** The next review down the inbox that still needs a reply, as far as the inbox has loaded. */
export function nextUnreplied(current: Review) {
  const [shown] = queryClient.getQueriesData<Pages>({ ...LISTS, type: 'active' });
  return reviewsIn(shown?.[1]).find(
    ({ id, createdAt, reply, draft, removedAt }) =>
      id !== current.id &&
      createdAt <= current.createdAt &&
      !reply &&
      !removedAt &&
      (draft?.state ?? 'draft') === 'draft',
  );
}

export function showInLists(review: Review) {
  const replaced = (page: ReviewPage) => ({
    ...page,
    reviews: page.reviews.map((one) => (one.id === review.id ? review : one)),
  });
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(LISTS)) {
    queryClient.setQueryData<Pages>(
      queryKey,
      (data) => data && { ...data, pages: data.pages.map(replaced) },
      {
        updatedAt: state.dataUpdatedAt,
      },
    );
  }
}

/** Shows a write's result everywhere, ahead of any read that began before it. */
export async function show(review: ReviewDetail) {
  const { queryKey } = reviewQuery(review.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, review);
  showInLists(review);
}

export const settingsQuery = api.query('GET /reply-settings');

export const useReplySettings = () => useQuery(settingsQuery).data ?? defaultReplySettings;

/** Empty for someone who works alone, so that nothing about teams gets in their way. */
export function useTeam() {
  const enabled = useCan('responder');
  const members = useQuery({ ...client<typeof teamApi>().query('GET /members'), enabled }).data;
  return members && members.length > 1 ? members : [];
}
