import { extractFacts } from '../facts/extract-facts';
import { markupOf } from '../facts/markup';
import { parseJsonLd } from '../facts/structured-data';
import { acceptHtml } from '../fetch-page';
import { type Fetched, redirectTarget } from '../http/bounded-fetch';
import type { ResponseHeaders } from '../http/exchange';
import { FetchError } from '../http/fetch-error';
import type { Frontier } from './frontier';
import type { Reading } from './page';
import type { PoliteClient } from './polite-client';
import { isChallenge, isEmptyShell, isPasswordWall, isSoft404, refreshOf } from './recognise';
import type { Robots } from './robots';
import { maxHops, type Target } from './target';

export interface Visitor {
  client: PoliteClient;
  robots: Robots;
  frontier: Frontier;
  onPage(target: Target, reading: Reading, html: string): void;
}

const mayBeHtml = ({ 'content-type': type }: ResponseHeaders) => !type || /html/i.test(type);

function settle(target: Target, state: Target['state'], problem: string | null = null) {
  target.state = state;
  target.problem = problem;
}

async function request(target: Target, client: PoliteClient): Promise<Fetched> {
  if (target.kind === 'page') {
    return client.fetch(target.url, {
      redirect: 'manual',
      headers: { accept: acceptHtml },
      wantsBody: (status, headers) => status !== 404 && status !== 410 && mayBeHtml(headers),
    });
  }
  const send = (method: string) =>
    client[target.internal ? 'fetch' : 'once'](target.url, {
      method,
      redirect: 'manual',
      wantsBody: () => false,
    });
  // Many servers answer HEAD wrongly, so only a GET can show that a file is missing.
  const answer = await send('HEAD');
  return answer.status < 400 ? answer : send('GET');
}

function redirect(target: Target, url: string, frontier: Frontier) {
  settle(target, 'redirected');
  const hops = target.hops + 1;
  target.redirect = hops > maxHops ? target : frontier.add(url, target.kind, { hops });
}

function judgeStatus(target: Target, status: number) {
  if (status < 300) settle(target, 'file');
  else if (status === 404 || status === 410) settle(target, 'gone', `It answers ${status}.`);
  else if ([401, 403, 451].includes(status)) {
    settle(target, 'blocked', `The site refused the request (${status}).`);
  } else if (status === 429 || status === 430) {
    target.failure = 'throttled';
    settle(target, 'blocked', `The site keeps answering "too many requests" (${status}).`);
  } else settle(target, 'failed', `The server answered ${status}.`);
}

function read(target: Target, answer: Fetched, visitor: Visitor) {
  const { status, headers, body } = answer;
  const markup = markupOf(answer);
  const html = markup.source;
  if (!headers['content-type'] && !/^\s*<(!doctype html|html|head|body)/i.test(html)) return;
  const facts = extractFacts(markup, target.url, headers);
  const refresh = refreshOf(facts);
  if (isChallenge(facts, html, headers)) {
    target.failure = 'challenge';
    settle(target, 'blocked', 'The site showed a check for bots in place of the page.');
  } else if (isPasswordWall(facts, html)) {
    target.failure = 'password';
    settle(target, 'blocked', 'The site asks for a password in place of the page.');
  } else if (status >= 300) return;
  else if (refresh?.seconds === 0) redirect(target, refresh.url, visitor.frontier);
  else if (isEmptyShell(facts)) {
    settle(target, 'needsRendering', 'The page is empty until JavaScript draws it.');
  } else if (isSoft404(facts)) {
    settle(target, 'gone', 'Soft 404: it says "not found" but answers 200.');
  } else {
    settle(target, 'fetched');
    const data = facts.jsonLd.map(parseJsonLd).filter((block) => block.source !== '');
    visitor.onPage(target, { ...facts, headers, bytes: body.length, data }, html);
  }
}

/** Asks for one address and records what came of it. Throws only when the crawl is cancelled. */
export async function visit(target: Target, visitor: Visitor) {
  const { client, robots, frontier } = visitor;
  const { kind } = target;
  target.state = 'asking';
  try {
    if (target.internal) {
      const { unreadable } = await robots.fileFor(target.url);
      if (unreadable instanceof FetchError) throw unreadable;
      if (unreadable) {
        settle(
          target,
          'failed',
          `Its robots.txt answers ${unreadable.status}, which bars crawling.`,
        );
        // It may turn out to be a check for bots.
        return read(target, unreadable, visitor);
      }
      if (!robots.allows(target.url)) return settle(target, 'blocked', 'robots.txt forbids it.');
    }
    const answer = await request(target, client);
    // Meanwhile a link showed that this file may be a page, and it was queued again.
    if (target.kind !== kind) return;
    const { status, headers } = answer;
    target.status = status;
    target.setsCookie = 'set-cookie' in headers;
    target.bytes = Number(headers['content-length']) || null;
    const next = redirectTarget(answer, target.url);
    if (next) return redirect(target, next.href, frontier);
    judgeStatus(target, status);
    if (answer.body.length > 0) read(target, answer, visitor);
    else if (kind === 'page' && status === 200 && mayBeHtml(headers))
      settle(target, 'failed', 'The page is empty.');
  } catch (error) {
    if (!(error instanceof FetchError)) throw error;
    target.failure = error.reason;
    const isDead = error.reason === 'unknownHost' && !target.internal;
    settle(target, isDead ? 'gone' : 'failed', error.message);
  }
}
