import { brokenFindings, sitemapTargets } from '../findings';
import type { Rule } from '../rule';

export const sitemapListsMissingPage: Rule = {
  id: 'sitemap-lists-missing-page',
  type: 'other',
  severity: 'low',
  title: 'Sitemap lists a missing page',
  why: 'Google is sent to an error, and learns to trust the sitemap less.',
  fix: 'Take the address out of the sitemap, or restore the page.',
  on: 'start',
  needs: ['sitemaps'],
  checkSite: (_home, site) => brokenFindings(sitemapTargets(site)),
};
