import type { PageFacts } from '@local-seo/audit/facts/page-facts';
import {
  allNodes,
  isNode,
  listOf,
  parseJsonLd,
  type DataNode,
} from '@local-seo/audit/facts/structured-data';
import type { Findings } from '@local-seo/core/api/growth';
import { sameAddress } from '@local-seo/core/business-details/address';
import { findAddress } from '@local-seo/core/business-details/find-address';
import { findName } from '@local-seo/core/business-details/name';
import { findPhone, phonesIn } from '@local-seo/core/business-details/phone';
import type { ListingDetails } from '@local-seo/core/growth-forms';

const MAX_TEXT = 200_000;

/** The things in structured data that have a name, and an address or a phone number. */
const businessesIn = ({ jsonLd }: PageFacts) =>
  jsonLd
    .flatMap((source) => allNodes(parseJsonLd(source).value))
    .filter((node) => node.name && (node.address ?? node.telephone))
    .slice(0, 100);

const texts = (node: DataNode, ...properties: string[]) =>
  properties
    .flatMap((property) => listOf(node[property]))
    .flatMap((value) =>
      typeof value === 'string' || typeof value === 'number' ? `${value}`.trim() || [] : [],
    );

function streetAddressOf(business: DataNode) {
  const [address] = listOf(business.address);
  if (!isNode(address)) return texts(business, 'address').find((text) => /\d.*\p{L}/u.test(text));
  if (texts(address, 'streetAddress').length === 0) return undefined;
  return texts(address, 'streetAddress', 'addressLocality', 'addressRegion', 'postalCode').join(
    ', ',
  );
}

function fromData(business: DataNode, details: ListingDetails, country: string | null): Findings {
  const value = streetAddressOf(business);
  const same = !details.hideAddress && sameAddress(details.address, value ?? '', country);
  return {
    name: findName(texts(business, 'name'), details.name),
    address: value ? { value, same } : null,
    phone: findPhone(texts(business, 'telephone'), details.phone, country),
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
