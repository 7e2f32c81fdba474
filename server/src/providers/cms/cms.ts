import type { Abilities, Ability } from '@local-seo/core/cms';
import type { FixTarget } from '@local-seo/core/fixes';
import type { Dispatcher } from 'undici';

export interface Change extends FixTarget {
  /** The same on every attempt, so that a receiver can tell a repeat. */
  id: string;
  action: 'apply' | 'undo';
  value: string | null;
}

/** One site's CMS. It may remember lookups, so make one for each piece of work. */
export interface Cms {
  /** What the site lets us change. Throws `CmsError` with what is wrong. Changes nothing. */
  test(): Promise<Abilities>;
  /** Why this value cannot be changed although its kind can, or null. */
  obstacle?(target: FixTarget): Promise<string | null>;
  /** What to write later to undo a change. `live` is what the public page shows now. */
  read(target: FixTarget, live: string | null): Promise<string | null>;
  /** Safe to repeat. That it returns does not mean that the public page has changed. */
  write(change: Change): Promise<void>;
  /** Present where writes stay hidden until their page is published. */
  publish?(pageUrl: string): Promise<void>;
  /** Gives up a credential that was issued for us alone. */
  revoke?(): Promise<void>;
  /** Themes may add the site's name to the title that was written. */
  decoratesTitles?: true;
}

export interface CmsContext {
  /** The guarded one: every CMS address comes from a user. */
  dispatcher: Dispatcher;
  siteUrl: string;
  now: () => Date;
}

interface Details {
  /** Set when trying again may help: the least time to wait. */
  retryAfterMs?: number;
  status?: number;
  /** The request was not refused, so the CMS may have carried it out. */
  mayHaveActed?: boolean;
  needsPlugin?: true;
}

/** The message is fit to show to a user, and holds no credential. */
export class CmsError extends Error {
  readonly details: Details;

  constructor(message: string, details: Details = {}) {
    super(message);
    this.details = details;
  }
}

export const fully: Ability = { fixable: 'yes', note: null };
export const partly = (note: string): Ability => ({ fixable: 'partly', note });
export const notAtAll = (note: string): Ability => ({ fixable: 'no', note });

/** The host that names a site, with or without www. Takes a bare host too. */
export const siteHost = (address: string) =>
  URL.parse(address.includes('://') ? address : `https://${address}`)?.host.replace(/^www\./, '');

/** The last part of an address, as a CMS names the file. */
export const fileName = (address: string) => new URL(address).pathname.split('/').at(-1) ?? '';

/** Remembers a lookup once it has succeeded. */
export function once<T>(load: () => Promise<T>) {
  let loaded: T | undefined;
  return async () => (loaded ??= await load());
}
