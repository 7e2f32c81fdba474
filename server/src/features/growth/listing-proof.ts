import type { PageFacts } from '@local-seo/audit/facts/page-facts';
import type { Findings } from '@local-seo/core/api/growth';
import { sameAddress } from '@local-seo/core/business-details/address';
import { findAddress } from '@local-seo/core/business-details/find-address';
import { findName } from '@local-seo/core/business-details/name';
import { findPhone, phonesIn } from '@local-seo/core/business-details/phone';
import type { ListingDetails } from '@local-seo/core/growth-forms';

const MAX_TEXT = 200_000;

type Node = Record<string, unknown>;
const isNode = (value: unknown): value is Node => typeof value === 'object' && value !== null;
const texts = (value: unknown) =>
  [value]
    .flat()
    .flatMap((one) =>
      typeof one === 'number' || (typeof one === 'string' && one) ? [String(one)] : [],
    );

/** The things in structured data that have a name, and an address or a phone number. */
function businessesIn({ jsonLd }: PageFacts) {
  const businesses: Node[] = [];
  for (const source of jsonLd) {
    try {
      JSON.parse(source, (_, value: unknown) => {
        if (isNode(value) && value.name && (value.address ?? value.telephone))
          businesses.push(value);
        return value;
      });
    } catch {
      // The page's text is read instead.
    }
  }
  return businesses.slice(0, 100);
}

function streetAddressOf({ address }: Node) {
  const [first] = [address].flat();
  if (!isNode(first)) return texts(first).find((text) => /\d.*\p{L}/u.test(text));
  const { streetAddress, addressLocality, addressRegion, postalCode } = first;
  if (texts(streetAddress).length === 0) return undefined;
  return [streetAddress, addressLocality, addressRegion, postalCode].flatMap(texts).join(', ');
}

function fromData(business: Node, details: ListingDetails, country: string | null): Findings {
  const value = streetAddressOf(business);
  const same = !details.hideAddress && sameAddress(details.address, value ?? '', country);
  return {
    name: findName(texts(business.name), details.name),
    address: value ? { value, same } : null,
    phone: findPhone(texts(business.telephone), details.phone, country),
  };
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
  const main = facts.headings.filter(({ level, text }) => level === 1 && text);
  const others = [
    ...facts.headings.filter(({ level }) => level === 2).map(({ text }) => text),
    ...(facts.title?.split(/ [-|–—·:] /) ?? []),
  ];
  const heading = findName(
    main.map(({ text }) => text),
    details.name,
  );
  const elsewhere = findName(others, details.name);
  const dialled = facts.links.flatMap(({ href }) => /^tel:([+\d\s().-]+)/i.exec(href)?.[1] ?? []);
  const linked = findPhone(dialled, details.phone, country);
  return {
    name: elsewhere?.same ? elsewhere : (heading ?? elsewhere),
    // A hidden address is not stored, so only structured data can show that it is exposed.
    address: details.hideAddress
      ? null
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
  const [data] = businessesIn(facts)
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
