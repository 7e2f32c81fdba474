import type { Location } from '@local-seo/core/api/locations';
import { parseSiteAddress } from '@local-seo/core/audit-address';
import { siteLabel } from '@local-seo/core/sites';

export interface Suggestion {
  label: string;
  url: string;
  locations: Pick<Location, 'id' | 'title'>[];
}

/** Profiles often link to these, but they are not the business's own to audit. */
const notOwnSite = /(^|\.)(facebook|instagram|yelp|google|linkedin|tiktok|x)\.com$|^linktr\.ee$/;

/** The site that a typed or listed address belongs to. */
export function labelOf(address: string | null) {
  const parsed = parseSiteAddress(address ?? '');
  return parsed.ok ? siteLabel(parsed.url) : null;
}

/** The websites on these locations' profiles, most used first. A branch's page gives its site. */
export function suggestSites(locations: Pick<Location, 'id' | 'title' | 'website'>[]) {
  const byLabel = new Map<string, Suggestion>();
  for (const { id, title, website } of locations) {
    const label = labelOf(website);
    if (!website || !label || notOwnSite.test(label)) continue;
    const url = /^(https?:\/\/)?[^/?#]+/i.exec(website.trim())?.[0] ?? label;
    if (!byLabel.has(label)) byLabel.set(label, { label, url, locations: [] });
    byLabel.get(label)?.locations.push({ id, title });
  }
  return [...byLabel.values()].sort((a, b) => b.locations.length - a.locations.length);
}
