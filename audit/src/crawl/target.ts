import type { PageState } from '../audit-result';
import type { FetchFailure } from '../http/fetch-error';
import type { Page } from './page';

/** One address that the crawl met. Pages point to these, so each address is held once. */
export interface Target {
  url: string;
  internal: boolean;
  /** A page is read; a file is only checked for existence. */
  kind: 'page' | 'file';
  state: PageState | 'unasked' | 'queued' | 'asking' | 'file';
  status: number | null;
  problem: string | null;
  failure: FetchFailure | 'challenge' | 'password' | 'throttled' | null;
  redirect: Target | null;
  /** How many redirects led to its discovery. */
  hops: number;
  setsCookie: boolean;
  bytes: number | null;
  inSitemap: boolean;
  /** One of many that differ only in their parameters or date. */
  isVariant: boolean;
  page: Page | null;
}

export interface Route {
  /** The addresses that redirect, starting with the one that was linked. */
  hops: Target[];
  /** Null when the redirects go round in a circle or never end. */
  end: Target | null;
}

export const maxHops = 10;

export function routeOf(target: Target): Route {
  const hops: Target[] = [];
  let end = target;
  for (; end.redirect; end = end.redirect) {
    if (hops.push(end) > maxHops) return { hops, end: null };
  }
  return { hops, end };
}

export const destinationOf = (target: Target) => (target.redirect ? routeOf(target).end : target);

/** It certainly does not exist. A soft 404 has a rule of its own. */
export function isBroken(target: Target | undefined): boolean {
  const end = target && destinationOf(target);
  return end?.state === 'gone' && end.status !== 200;
}

export function whyBroken(target: Target): string {
  const end = destinationOf(target);
  const answer = end?.status ? `answers ${end.status}` : 'is on a domain that does not exist';
  return end === target ? `It ${answer}.` : `It redirects to ${end?.url}, which ${answer}.`;
}
