import type { Selection } from '@local-seo/core/api/common';
import type { Ignore, Site, sitesApi } from '@local-seo/core/api/sites';
import { isRunning, type IssueView } from '@local-seo/core/sites';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { client } from '../../platform/api';
import { refreshAfterWrite, useWrite } from '../../ui/use-write';

export const api = client<typeof sitesApi>();

export const isAuditing = (site: Site | undefined) => isRunning(site?.crawl?.state);

/** All that the user may see, or those of a selection. */
export const useSites = (selection: Selection = {}) =>
  useQuery({
    ...api.query('GET /sites', { query: selection }),
    refetchInterval: ({ state }) => (state.data?.some(isAuditing) ? 3000 : false),
  });

/** Follows a running audit, and refreshes every list when a new result arrives. */
export function useSite(siteId: string) {
  const query = useQuery({
    ...api.query('GET /sites/{siteId}', { params: { siteId } }),
    refetchInterval: ({ state }) => (isAuditing(state.data) && !state.error ? 1000 : false),
  });
  const result = query.data?.lastCrawlAt;
  const seen = useRef(result);
  useEffect(() => {
    if (seen.current !== undefined && result && result !== seen.current) refreshAfterWrite();
    seen.current = result;
  }, [result]);
  return query;
}

export const useReport = (siteId: string) =>
  useQuery(api.query('GET /sites/{siteId}/report', { params: { siteId } }));

/** Not before the first audit, whose result would then open on "No open issues". */
export const useIssueGroups = (siteId: string, view: IssueView, isAudited = true) =>
  useQuery({
    ...api.query('GET /sites/{siteId}/issue-groups', { params: { siteId }, query: { view } }),
    enabled: isAudited,
  });

export const useIgnore = (siteId: string) =>
  useWrite((body: Ignore) => api('POST /sites/{siteId}/ignore', { params: { siteId }, body }));
