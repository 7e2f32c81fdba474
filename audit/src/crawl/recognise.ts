import type { Cms } from '../audit-result';
import { type PageFacts, visibleText } from '../facts/page-facts';
import type { ResponseHeaders } from '../http/exchange';

/** Pages that stand in for the real one have little to say; an article about them has more. */
const isBrief = (facts: PageFacts, length: number) =>
  facts.blocks.reduce((sum, block) => sum + (block.aside ? 0 : block.text.length), 0) < length;

const challengeTitle =
  /^(just a moment|one moment, please|attention required! \| cloudflare|checking your browser|(are|verify(ing)?( that)?) you( are)? (a )?(human|robot)|(human|bot) verification|robot challenge screen|pardon our interruption|access to this page has been denied|ddos-guard|sucuri website firewall|vercel security checkpoint)/i;
const challengeMarkup =
  /_cf_chl_opt|cf-browser-verification|\/\.well-known\/sgcaptcha|captcha-delivery\.com|_Incapsula_Resource\?[CS]WU|sucuri_cloudproxy_js|id="px-captcha"/;

export function isChallenge(facts: PageFacts, html: string, headers: ResponseHeaders): boolean {
  if (headers['cf-mitigated'] === 'challenge' || headers['x-amzn-waf-action']) return true;
  if (facts.links.length > 5 || !isBrief(facts, 1_500)) return false;
  return challengeTitle.test(facts.title ?? '') || challengeMarkup.test(html);
}

/** The forms with which Shopify, and WordPress's Password Protected, close a whole site. */
const passwordField = /<input\s[^<>]{0,200}=["']?(storefront_password|password_protected_pwd)\b/i;

/** Both redirect to an address that says so, with status 200. */
export const isPasswordWall = (facts: PageFacts, html: string) =>
  facts.url.includes('password') && passwordField.test(html);

const notFoundWording = new RegExp(
  `^(${[
    '(error )?404( error| page)?',
    '((error )?404 )?((the|this|that) )?(page|file|product|post)? ?(was |is )?not found( 404)?',
    '(the|this|that) page( you .{1,30})? (can ?not|can.t|could not|couldn.t) be found',
    '(the|this|that) page( you .{1,30})? (does not|doesn.t|no longer) exists?',
    'we (can ?not|can.t|could not|couldn.t) (seem to )?find (it|that|what you .{1,20}|(the|this|that) page( you .{1,30})?)',
    '(the|this|that) page (is not|isn.t|is no longer) (available|here)|page (unavailable|not available)',
    '(it looks like )?nothing (was )?(found|here)( at this location)?',
    '(404 )?(seite nicht gefunden|page (introuvable|non trouvée)|página (no|não) encontrada)',
    '(404 )?(pagina (non trovata|niet gevonden)|страница не найдена|ページが見つかりません)',
  ].join('|')})$`,
);

function saysNotFound(text: string): boolean {
  const words = text.toLowerCase().replace(/[\s!.,:()–—-]+/g, ' ');
  return notFoundWording.test(
    words.trim().replace(/^(((wh)?o+ps|uh oh|(we.re )?sorry|(error )?404) )+(?!(error|page)$)/, ''),
  );
}

/** The whole heading, or a whole part of the title, has to say so: "Fixing 404 errors" does not. */
export function isSoft404(facts: PageFacts): boolean {
  const heading = facts.headings.find(({ level, aside }) => level === 1 && !aside)?.text ?? '';
  const titleParts = facts.title?.split(/ [|·•»–—-] /) ?? [];
  return [heading, ...titleParts].some(saysNotFound) && isBrief(facts, 800);
}

export function isEmptyShell(facts: PageFacts): boolean {
  if (!facts.hasScript || facts.headings.length > 0 || facts.links.length > 2) return false;
  const { length } = visibleText(facts);
  return facts.hasAppRoot ? length < 100 : length + facts.links.length + facts.images.length === 0;
}

/** A `<meta http-equiv="refresh">` that leads to another address. */
export function refreshOf({ meta, url }: PageFacts): { seconds: number; url: string } | null {
  const [, seconds, address] =
    /^([\d.]+)\s*[;,]\s*(?:url\s*=\s*)?["']?([^"']+)/i.exec(meta.get('refresh') ?? '') ?? [];
  const target = address && URL.parse(address, url)?.href.split('#', 1)[0];
  return target && target !== url ? { seconds: Number(seconds), url: target } : null;
}

export function detectCms(facts: PageFacts, html: string, headers: ResponseHeaders): Cms | null {
  const generator = facts.meta.get('generator') ?? '';
  const loads = (pattern: RegExp) => facts.resources.some(({ url }) => pattern.test(url));
  if (/^webflow/i.test(generator) || /<html[^<>]* data-wf-(site|page)=/.test(html))
    return 'webflow';
  if (
    /^wordpress/i.test(generator) ||
    headers.link?.includes('api.w.org') ||
    /rel=["']https:\/\/api\.w\.org\//.test(html) ||
    loads(/\/wp-(content\/(themes|plugins)|includes)\//)
  ) {
    return 'wordpress';
  }
  // Other sites embed Shopify's buy button, so its CDN alone proves nothing.
  const isShop =
    headers['x-shopid'] !== undefined ||
    /shopify/i.test(headers['powered-by'] ?? generator) ||
    html.includes('Shopify.theme') ||
    loads(/\/cdn\/shop\/t\/|cdn\.shopify\.com\/s\/files\/.*\/t\/\d+\/assets\//);
  return isShop ? 'shopify' : null;
}
