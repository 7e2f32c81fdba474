import { describeGoogleProblem } from '@local-seo/core/google-problems';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { formatNumber, plural } from '../../platform/format';
import { useSelection } from '../../platform/selection';
import { Banner } from '../../ui/banner';
import { api, refetchLists } from './queries';

/** Follows the sync, and refetches the lists as it brings reviews in. */
export function useReviewSync() {
  const query = useQuery({
    ...api.query('GET /reviews/sync', { query: useSelection() }),
    refetchInterval: ({ state }) => (state.data?.pending ? 2000 : 60_000),
  });
  const pending = query.data?.pending ?? 0;
  const before = useRef(pending);
  useEffect(() => {
    if (pending < before.current) void refetchLists();
    before.current = pending;
  }, [pending]);
  return query;
}

export function SyncNotices({ sync }: { sync: ReturnType<typeof useReviewSync>['data'] }) {
  if (!sync) return null;
  const { total, done, pending, problems } = sync;
  return (
    <>
      {pending > 0 && done < total && (
        <Banner
          title="Fetching reviews from Google"
          message={`${formatNumber(done)} of ${plural(total, 'location')} so far.`}
        />
      )}
      {problems.map(({ problem, locations }) => {
        const { title, detail } = describeGoogleProblem(problem, 'reviews');
        const share = locations < total ? ` This affects ${plural(locations, 'location')}.` : '';
        const rest = problem === 'apiDisabled' ? ' Only reviews are affected.' : '';
        return (
          <Banner key={problem} tone="warning" title={title} message={detail + share + rest} />
        );
      })}
    </>
  );
}
