// What a fetched page proves about a line.
import { visibleText, type PageFacts } from '@local-seo/audit/facts/page-facts';
import type { Fetched } from '@local-seo/audit/http/bounded-fetch';
import { withoutTracking } from '@local-seo/core/audit-address';
import { shortAddress, type GrowthProduct, type ProofResult } from '@local-seo/core/growth';
import type { ListingDetails } from '@local-seo/core/growth-forms';

import { looseKey } from '../../platform/spreadsheet';
import { countSame, readListing } from './listing-proof';
import type { Line } from './schema';

export interface Verdict {
  result: ProofResult;
  reason?: string;
  /** What the page shows, to keep on the line. */
  seen?: Partial<Pick<Line, 'findings' | 'rel' | 'anchor' | 'title'>>;
}

export interface Bought {
  product: GrowthProduct;
  details: ListingDetails | null;
  country: string | null;
}

export const missing = (reason: string): Verdict => ({ result: 'missing', reason });
export const unchecked = (reason: string): Verdict => ({ result: 'unchecked', reason });

const BLOCKED = 'The site blocks automatic checks.';
const challenge =
  /just a moment|attention required|access denied|captcha|are you (a )?(human|robot)|security check|checking your browser/i;

const pageKey = (url: string) => shortAddress(withoutTracking(url)).replace(/\/\?/, '?');

const hostOf = (url: string) => shortAddress(new URL(url).origin);

function judgeListing(facts: PageFacts, { details, country }: Bought): Verdict {
  const findings = readListing(facts, details!, country);
  const same = countSame(findings);
  if (same === 0) return missing('The page does not show this business.');
  const differs = Object.values(findings).some((finding) => finding?.same === false);
  if (differs) return { result: 'differs', seen: { findings } };
  if (same === 1) return unchecked('The page shows too few details to compare.');
  return { result: 'confirmed', seen: { findings } };
}

function judgeLink(facts: PageFacts, line: Line): Verdict {
  const target = pageKey(line.targetUrl!);
  // Such as an article that now redirects to the site, whose menu links to the target.
  if (hostOf(facts.url) === hostOf(line.targetUrl!)) {
    return missing('The address leads to the customer’s own site.');
  }
  const link = facts.links.find(({ url, bare }) => url && !bare && pageKey(url) === target);
  if (!link) return missing('The article does not link to the target page.');
  const wholePage = facts.robots.some((rule) => rule === 'nofollow' || rule === 'none');
  const rel = [...new Set([...link.rel.slice(0, 10), ...(wholePage ? ['nofollow'] : [])])];
  const heading = facts.headings.find(({ level, text, aside }) => level === 1 && text && !aside);
  const title = line.title || (heading?.text ?? facts.title ?? '').slice(0, 200);
  return { result: 'confirmed', seen: { rel, anchor: link.text.slice(0, 200) || null, title } };
}

/** A blog's front page shows the title too, so the page must carry it as its own, or the text. */
function judgePiece(facts: PageFacts, { title, draft }: Line): Verdict {
  const own = [facts.title, ...facts.headings.map(({ level, text }) => level === 1 && text)];
  const hasTitle = own.some((text) => text && looseKey(text).includes(looseKey(title) || title));
  const page = looseKey(visibleText(facts));
  const passages = (draft ?? '')
    .split(/[\n.!?]/)
    .map(looseKey)
    .filter(({ length }) => length > 20);
  const shown = passages.slice(0, 200).filter((passage) => page.includes(passage)).length;
  const hasText = shown > Math.min(passages.length, 200) / 2;
  if (hasText || (hasTitle && (shown > 0 || passages.length === 0))) return { result: 'confirmed' };
  return missing('The page does not show the approved piece.');
}

export function judge(
  { status, headers, facts }: Pick<Fetched, 'status' | 'headers'> & { facts: PageFacts },
  line: Line,
  bought: Bought,
): Verdict {
  if (status === 404 || status === 410) return missing(`The page is gone (${status}).`);
  if (status >= 500 && status < 600)
    return unchecked(`The site answered with an error (${status}).`);
  if (status !== 200) return unchecked(BLOCKED);
  if (!/html/i.test(headers['content-type'] ?? 'html')) return unchecked('It is not a web page.');
  const verdict = {
    citations: () => judgeListing(facts, bought),
    authority: () => judgeLink(facts, line),
    content: () => judgePiece(facts, line),
  }[bought.product]();
  if (verdict.result !== 'missing') return verdict;

  const { length } = visibleText(facts);
  const isSignIn = /\/(log-?in|sign-?in|authwall)\b/i.test(facts.url);
  if (isSignIn || challenge.test(facts.title ?? '')) return unchecked(BLOCKED);
  const isShell = length === 0 || (facts.hasScript && length < (facts.hasAppRoot ? 300 : 80));
  return isShell ? unchecked('The page is empty without JavaScript.') : verdict;
}
