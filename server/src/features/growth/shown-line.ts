import type { Backlink, ContentItem, Listing, WorkLine } from '@local-seo/core/api/growth';
import { siteLabel } from '@local-seo/core/sites';

import type { Line } from './schema';

type Summary = Omit<Line, 'brief' | 'draft'>;

export const sourceOf = ({ url }: Summary) => url && siteLabel(url);

function shownLine(line: Summary): WorkLine {
  const { id, orderId, state, title, url, deliveredOn, note, reply } = line;
  const { result, reason, checkedAt, attestedAt } = line;
  return {
    id,
    orderId,
    state,
    title,
    url,
    deliveredOn,
    note,
    reply,
    proof: result && checkedAt && { result, reason, at: checkedAt.toISOString() },
    attestedAt: attestedAt?.toISOString() ?? null,
  };
}

export const shownListing = (line: Summary): Listing => ({
  ...shownLine(line),
  domain: line.domain!,
  findings: line.findings,
});

export function shownBacklink(line: Summary): Backlink {
  const { targetUrl, anchor, rel, rating, provider, ratedOn: day } = line;
  return {
    ...shownLine(line),
    sourceDomain: sourceOf(line),
    targetUrl: targetUrl!,
    anchor,
    rel,
    domainRating: rating !== null && provider && day ? { rating, provider, day } : null,
  };
}

export const shownContentItem = (line: Summary, site: string): ContentItem => ({
  ...shownLine(line),
  kind: line.kind!,
  site,
});
