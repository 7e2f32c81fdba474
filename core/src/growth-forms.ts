// What buyers type. The app's forms and the API check it with the same schemas.
import { z } from 'zod';

import { parseSiteAddress } from './audit-address';
import { contentKinds } from './growth';
import { weekdays } from './opening-hours';
import { formatAddress } from './profile';

export const MAX_LINKS_PER_PAGE = 20;
export const MAX_TARGETS = 20;
export const MAX_PIECES = 20;

const upTo = (most: number) =>
  z
    .string()
    .trim()
    .max(most, `Use at most ${most.toLocaleString('en')} characters.`);

const isAddress = (text: string) => parseSiteAddress(text).ok;
const time = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Use a time such as 09:00.');

/** As a quote suggests them, which may be incomplete. */
export const suggestedDetailsSchema = z.object({
  name: upTo(150),
  address: z.object({
    lines: z.array(upTo(120)).max(5),
    town: upTo(80).nullable(),
    region: upTo(80).nullable(),
    postalCode: upTo(20).nullable(),
  }),
  /** A service-area business: only its town and region are kept. */
  hideAddress: z.boolean(),
  phone: upTo(40),
  website: upTo(2000),
  hours: z.array(z.object({ day: z.enum(weekdays), opens: time, closes: time })).max(50),
});
export type ListingDetails = z.output<typeof suggestedDetailsSchema>;

export const listingDetailsSchema = suggestedDetailsSchema.superRefine((details, context) => {
  const { name, address, hideAddress, phone, website } = details;
  const need = (isMet: unknown, path: string, message: string) => {
    if (!isMet) context.addIssue({ code: 'custom', path: path.split('.'), message });
  };
  need(name, 'name', 'Enter the business’s name.');
  need(hideAddress || address.lines.some(Boolean), 'address.lines', 'Enter the street address.');
  need(hideAddress || address.town, 'address.town', 'Enter the town or city.');
  need(/(\d\D*){7}/.test(phone), 'phone', 'Enter the phone number, with its area code.');
  need(!website || isAddress(website), 'website', 'Enter an address such as example.com.');
});

export function describeAddress({ address, hideAddress }: ListingDetails) {
  if (!hideAddress) return formatAddress(address);
  const area = formatAddress({ ...address, lines: [], postalCode: null });
  return area ? `Hidden (serves ${area})` : 'Hidden (service-area business)';
}

const targetSchema = z.object({
  url: upTo(2000).min(1, 'Enter the page’s address.'),
  links: z.int().min(1).max(MAX_LINKS_PER_PAGE),
  anchor: upTo(100),
});

/** A target page's full address, typed whole or as a path. Null unless it is on the site. */
export function pageOfSite(typed: string, siteUrl: string) {
  const site = new URL(siteUrl);
  const address = parseSiteAddress(typed.startsWith('/') ? site.origin + typed : typed);
  if (!address.ok) return null;
  const page = new URL(address.url);
  const host = site.host.replace(/^www\./, '');
  if (page.host.replace(/^www\./, '') === host) return site.origin + page.pathname + page.search;
  return page.host.endsWith(`.${host}`) ? page.href : null;
}

const pieceSchema = z.object({
  kind: z.enum(contentKinds),
  title: upTo(150).min(1, 'Enter a topic or working title.'),
  brief: upTo(5000).min(20, 'Tell the writer a little more: at least 20 characters.'),
});

export const messageSchema = upTo(2000).min(1, 'Write a message.');

const siteId = z.uuid('Choose a website.');

export const linksOrderSchema = z.object({
  siteId,
  targets: z.array(targetSchema).min(1).max(MAX_TARGETS),
});

export const contentOrderSchema = z.object({
  siteId,
  pieces: z.array(pieceSchema).min(1).max(MAX_PIECES),
});
