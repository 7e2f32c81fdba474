import { parseSiteAddress } from '@local-seo/core/audit-address';
import { AppError } from '@local-seo/core/errors';
import { healthScore } from '@local-seo/core/health';
import type { AuditedPage, AuditOptions, AuditOutcome, AuditResult } from './audit-result';
import { type Crawl, crawlSite } from './crawl/crawl-site';
import { destinationOf, type Target } from './crawl/target';
import { canDecide, Judge } from './judge';
import { rules } from './rule-list';
import { Site } from './site';

function describePage({
  url,
  kind,
  state,
  status,
  page,
  redirect,
  problem,
}: Target): AuditedPage[] {
  if (kind === 'file' || state === 'file') return [];
  if (state === 'unasked' || state === 'queued' || state === 'asking') return [];
  const { title = null, description = null, canonical = null, h1 = [] } = page ?? {};
  const redirectsTo = redirect?.url ?? null;
  return [{ url, status, title, description, canonical, h1, state, redirectsTo, problem }];
}

/** Why the crawl cannot be scored, if it cannot. */
function obstacleTo({ start, pages, targets }: Crawl): [AuditOutcome, string] | null {
  const blocked = (cause: string | null): [AuditOutcome, string] => [
    'blocked',
    `Blocked by the site. ${cause} Allow this crawler in the site’s firewall and robots.txt.`,
  ];
  if (start.failure === 'password') {
    return [
      'blocked',
      `Blocked by the site. ${start.problem} Google cannot read it either until the password is removed.`,
    ];
  }
  if (start.state === 'blocked') return blocked(start.problem);
  if (start.state === 'needsRendering') {
    return ['needsRendering', `Needs rendering. ${start.problem} This audit runs no JavaScript.`];
  }
  if (!start.page) {
    const cause = start.redirect ? 'The address redirects too many times.' : start.problem;
    return ['unreachable', `Site unreachable. ${cause ?? 'The address is not a web page.'}`];
  }
  const challenged = [...targets.values()].filter((target) => target.failure === 'challenge');
  return challenged.length > pages.length
    ? blocked('It showed a check for bots on most pages.')
    : null;
}

function isUnchecked(target: Target): boolean {
  const state = destinationOf(target)?.state ?? 'gone';
  return state !== 'fetched' && state !== 'file' && state !== 'gone';
}

/** Crawls a site and judges it. A site that cannot be audited gives an outcome, not an error. */
export async function auditSite(options: AuditOptions): Promise<AuditResult> {
  const address = parseSiteAddress(options.url);
  if (!address.ok) throw new AppError('invalid_input', address.problem);
  const judge = new Judge();
  const crawlFrom = (url: string) => crawlSite({ ...options, url }, judge.judgePage.bind(judge));

  let crawl = await crawlFrom(address.url);
  if (address.fallbackUrl && crawl.start.state === 'failed' && crawl.start.failure) {
    const overHttp = await crawlFrom(address.fallbackUrl);
    if (overHttp.start.status !== null) crawl = overHttp;
  }

  const targets = [...crawl.targets.values()];
  const site = new Site(crawl, options.businesses ?? []);
  const obstacle = obstacleTo(crawl);
  const issues = obstacle ? [] : judge.judgeSite(site);
  const pagesCrawled = obstacle ? 0 : crawl.pages.length;
  return {
    siteUrl: crawl.start.url,
    outcome: obstacle?.[0] ?? (crawl.cappedBecause ? 'capped' : 'complete'),
    message: obstacle?.[1] ?? crawl.cappedBecause,
    cms: crawl.cms,
    healthScore: healthScore(issues, pagesCrawled),
    pagesCrawled,
    pages: targets.flatMap(describePage),
    issues,
    sawWholeSite: !obstacle && site.sawWholeSite,
    unchecked: targets.filter(isUnchecked).map((target) => target.url),
    undecidedRules: rules.filter((rule) => !canDecide(rule, site)).map((rule) => rule.id),
  };
}
