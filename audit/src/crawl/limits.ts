/** The limits on pages and on each response are in `auditLimits` and `fetchLimits`. */
export const crawlLimits = {
  durationMs: 4 * 60 * 60 * 1000,
  /** Addresses of every kind, for each page that may be crawled. */
  addressesPerPage: 20,
  minAddresses: 20_000,
  addressLength: 2_000,
  /** Addresses that differ only in their parameters or date, unless a sitemap lists them. */
  variants: 300,
  pathSegments: 20,
  failuresInARow: 30,
  retryAfterMs: 120_000,
  sitemaps: 200,
  sitemapBytes: 50 * 1024 * 1024,
  findingsPerRuleAndPage: 500,
  /** What is kept of all pages, their links and their issues, so that no site can exhaust memory. */
  keptBytes: 500e6,
};
