export const fixKinds = ['metaTitle', 'metaDescription', 'canonical', 'altText'] as const;

export type FixKind = (typeof fixKinds)[number];

/** One value on one page. Several issues can share it, such as a title both long and duplicated. */
export interface FixTarget {
  kind: FixKind;
  pageUrl: string;
  imageUrl: string | null;
}

/**
 * - `applying`: being written, or written and not yet seen on the public page.
 * - `awaitingPublish`: saved in a CMS that shows nothing until the page is published.
 * - `needsConfirmation`: the live value is no longer the one that the audit saw.
 * - `reopened`: it was verified, but a later audit found its issue again.
 */
export const fixStates = [
  'awaitingPayment',
  'applying',
  'awaitingPublish',
  'needsConfirmation',
  'fixed',
  'reopened',
  'failed',
  'undoing',
  'undone',
] as const;

export type FixState = (typeof fixStates)[number];

export const MAX_FIXES_AT_ONCE = 1000;

/** Shopify allows no longer alt text. The others are far beyond what Google shows. */
const maxLengths: Record<FixKind, number> = {
  metaTitle: 200,
  metaDescription: 500,
  canonical: 2000,
  altText: 512,
};

/** As a browser reads a title: on one line, with single spaces. */
export const tidyValue = (value: string) => value.replace(/[\s\p{Cc}]+/gu, ' ').trim();

function isAddress(value: string) {
  try {
    return /^https?:\/\/[^\s/?#@]+([/?][^\s#]*)?$/i.test(value) && new URL(value).href !== '';
  } catch {
    return false;
  }
}

/** Why a value cannot be published, or null. The form and the server both ask. */
export function valueProblem(kind: FixKind, typed: string): string | null {
  const value = tidyValue(typed);
  if (value === '') return 'Write a value, or leave this one out.';
  if (value.length > maxLengths[kind]) return `Use at most ${maxLengths[kind]} characters.`;
  if (kind === 'canonical' && !isAddress(value)) {
    return 'Use a full address that starts with https://, without spaces or #.';
  }
  return null;
}

/** A valid value as the public page will show it. */
export function publishedValue(kind: FixKind, typed: string) {
  const value = tidyValue(typed);
  return kind === 'canonical' ? new URL(value).href : value;
}
