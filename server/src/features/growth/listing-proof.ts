import type { PageFacts } from '@local-seo/audit/facts/page-facts';
import { parseJsonLd } from '@local-seo/audit/facts/structured-data';
import { markedBusinesses, type MarkedBusiness } from '@local-seo/audit/local/local-business';
import type { Findings } from '@local-seo/core/api/growth';
import { sameAddress } from '@local-seo/core/business-details/address';
import { findAddress } from '@local-seo/core/business-details/find-address';
import { findName } from '@local-seo/core/business-details/name';
import { findPhone, phonesIn } from '@local-seo/core/business-details/phone';
import type { ListingDetails } from '@local-seo/core/growth-forms';

const MAX_TEXT = 200_000;

function fromData(
  business: MarkedBusiness,
  details: ListingDetails,
  country: string | null,
): Findings {
  const { name, address: value, phones } = business;
  const same = !details.hideAddress && sameAddress(details.address, value ?? '', country);
  return {
    name: findName(name ? [name] : [], details.name),
    address:
      value && (!details.hideAddress || /^\d/.test(value))
        ? { value: value.slice(0, 300), same }
        : null,
    phone: findPhone(phones, details.phone, country),
  };
}

/** From the main heading, else from lesser ones or the title. Directories often add the town. */
function headingName({ headings, title }: PageFacts, { name, address }: ListingDetails) {
  const at = (level: number) => headings.flatMap((one) => (one.level === level && one.text) || []);
  const candidates = at(1).length > 0 ? at(1) : [...at(2), ...(title?.split(/ [-|–—·:] /) ?? [])];
  const withoutTown = (text: string) => {
    const place = address.town ? text.lastIndexOf(address.town) : -1;
    return place > 0 ? /^(.+?)(?: in | [-|–—·] |, )$/.exec(text.slice(0, place))?.[1] : undefined;
  };
  return findName([...candidates, ...candidates.flatMap((text) => withoutTown(text) ?? [])], name);
}

/** The hidden address is not stored, so any street beside the business's name is taken for it. */
function exposedAddress(text: string, { name, address }: ListingDetails, country: string | null) {
  const start = text.toLowerCase().indexOf(name.toLowerCase());
  const finding = start < 0 ? null : findAddress(text.slice(start, start + 250), address, country);
  return finding && { ...finding, same: false };
}

/** Menus and footers hold the directory's own details, so they can confirm but never contradict. */
function fromText(facts: PageFacts, details: ListingDetails, country: string | null): Findings {
  const textOf = (withAside: boolean) =>
    facts.blocks
      .flatMap(({ text, hidden, aside }) => (hidden || (aside && !withAside) ? [] : [text]))
      .join('\n')
      .slice(0, MAX_TEXT);
  const find = <F extends Findings['name']>(look: (text: string) => F) => {
    const own = look(textOf(false));
    const anywhere = own ?? look(textOf(true));
    return own ?? (anywhere?.same ? anywhere : null);
  };
  const dialled = facts.links.flatMap(({ href }) => /^tel:([+\d\s().-]+)/i.exec(href)?.[1] ?? []);
  const linked = findPhone(dialled, details.phone, country);
  return {
    name: headingName(facts, details),
    address: details.hideAddress
      ? exposedAddress(textOf(false), details, country)
      : find((text) => findAddress(text, details.address, country)),
    phone:
      find((text) => findPhone(phonesIn(text, country), details.phone, country)) ??
      (linked?.same ? linked : null),
  };
}

export const countSame = (findings: Findings) =>
  Object.values(findings).filter((finding) => finding?.same).length;

/** The name, address and phone that a listing shows: from structured data, else from its text. */
export function readListing(facts: PageFacts, details: ListingDetails, country: string | null) {
  const [data] = markedBusinesses(facts.jsonLd.map(parseJsonLd))
    .slice(0, 100)
    .map((business) => fromData(business, details, country))
    .filter((findings) => countSame(findings) > 0)
    .sort((a, b) => countSame(b) - countSame(a));
  if (data?.name && data.address && data.phone) return data;
  const text = fromText(facts, details, country);
  return {
    name: data?.name ?? text.name,
    address: data?.address ?? text.address,
    phone: data?.phone ?? text.phone,
  };
}
