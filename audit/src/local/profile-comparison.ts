import { sameAddress } from '@local-seo/core/business-details/address';
import { postalCodePattern } from '@local-seo/core/business-details/address-words';
import { findAddress } from '@local-seo/core/business-details/find-address';
import { phoneKey, phonesIn } from '@local-seo/core/business-details/phone';
import type { PostalAddress } from '@local-seo/core/profile';
import type { Business } from '../audit-result';
import type { Page } from '../crawl/page';
import type { Site } from '../site';
import { dialsOn, markedOn, passagesOn, type Sighting } from './sightings';

/** Addresses in running text are recognised only where the house number comes first. */
const numberFirst = /^(US|CA|GB|IE|AU|NZ)$/;

/**
 * Running text does not say where an address ends, and people add a district or a landmark. So the
 * street decides, unless the postal code is another.
 */
function isSamePlace(address: PostalAddress, written: string, country: string | null): boolean {
  if (sameAddress(address, written, country)) return true;
  const end = [...written.matchAll(/[,.] /g)].find(({ index }) =>
    sameAddress(address, written.slice(0, index), country),
  )?.index;
  if (end === undefined) return false;
  const [code] = new RegExp(postalCodePattern(country), 'i').exec(written.slice(end)) ?? [];
  return !code || sameAddress(address, `${written.slice(0, end)}, ${code}`, country);
}

const lastDigits = (phone: string) => phone.replace(/\D/g, '').slice(-6);

/**
 * Compares one profile with the site. Sites also list branches, fax machines and partners, so
 * a detail counts as this business's only when it stands beside another that matches the profile,
 * or on a page that the profile alone links to.
 */
export class ProfileComparison {
  private readonly others: Business[];
  private readonly ownPage: Page | null;

  constructor(
    private readonly business: Business,
    private readonly site: Site,
  ) {
    this.others = site.businesses.filter((other) => other !== business);
    const landing = site.landingPageOf(business);
    if (this.others.length === 0) this.ownPage = landing ?? site.crawl.start.page;
    else
      this.ownPage = this.others.some((other) => site.landingPageOf(other) === landing)
        ? null
        : landing;
  }

  differingPhone(): Sighting<string> | null {
    const { business, site } = this;
    if (!this.keyOf(business.phone)) return null;
    const marked = markedOn(site).filter(({ thing }) => this.isAt(business, thing.address));
    const wrong = marked.find(({ thing }) => thing.phones.some((phone) => this.isUnknown(phone)));
    if (wrong && !marked.some(({ thing }) => thing.phones.some((phone) => this.isOwn(phone)))) {
      return { page: wrong.page, thing: wrong.thing.phones.join(', ') };
    }
    if (this.passagesWithPhone().length > 0) return null;
    if (dialsOn(site).some(({ thing }) => this.isOwn(thing))) return null;

    for (const { page, thing } of this.passagesWithAddress()) {
      const lines = thing.split('\n');
      const at = lines.findIndex((line) => line.includes(this.houseNumber));
      const [phone] = lines.slice(at, at + 4).flatMap((line) => this.voiceNumbersIn(line));
      if (phone && this.isUnknown(phone)) return { page, thing: phone };
    }
    const { ownPage } = this;
    const shown = ownPage?.contact.passages.flatMap((text) => this.voiceNumbersIn(text)) ?? [];
    const phones = [
      ...shown.filter((phone) => /\D/.test(phone)),
      ...(ownPage?.contact.dials ?? []),
    ];
    // With several numbers on the page, none is clearly meant to be this one.
    const [only] = new Set(phones.map((phone) => this.keyOf(phone))).size === 1 ? phones : [];
    // A chain's head-office number in every header is not the branch's.
    const isLocal = this.others.length === 0 || dialsOn(site).some(({ page }) => page === ownPage);
    return ownPage && only && isLocal && this.isUnknown(only)
      ? { page: ownPage, thing: only }
      : null;
  }

  differingAddress(): Sighting<string> | null {
    const { business, site } = this;
    const { address, country } = business;
    if (!address || business.serviceAreaOnly || !numberFirst.test(country ?? '')) return null;
    const isStrange = (written: string) => !site.businesses.some((any) => this.isAt(any, written));
    const sharesPhone = this.others.some(({ phone }) => this.isOwn(phone));

    const marked = markedOn(site).filter(
      ({ thing }) => thing.address && thing.phones.some((phone) => this.isOwn(phone)),
    );
    const [first] = marked;
    if (
      first?.thing.address &&
      !sharesPhone &&
      marked.every(({ thing }) => isStrange(thing.address ?? ''))
    ) {
      return { page: first.page, thing: first.thing.address };
    }
    if (this.passagesWithAddress().length > 0) return null;

    const { ownPage } = this;
    const onOwnPage = ownPage?.contact.passages.map((thing) => ({ thing, page: ownPage })) ?? [];
    const places = [address.town, address.postalCode].flatMap(
      (place) => place?.toLowerCase() ?? [],
    );
    for (const { page, thing } of [
      ...(sharesPhone ? [] : this.passagesWithPhone()),
      ...onOwnPage,
    ]) {
      const written = findAddress(thing, address, country)?.value;
      const isNearby = places.some((place) => written?.toLowerCase().includes(place));
      if (written && isNearby && isStrange(written)) return { page, thing: written };
    }
    return null;
  }

  private get houseNumber(): string {
    const lines = this.business.address?.lines ?? [];
    return /^\d+/.exec(lines.find((line) => /^\d/.test(line)) ?? '')?.[0] ?? '';
  }

  private keyOf(phone: string | null): string | null {
    const { country } = this.business;
    return phone && this.site.once(`${country} ${phone}`, () => phoneKey(phone, country));
  }

  private isOwn(phone: string | null): boolean {
    return (
      phone !== null &&
      this.keyOf(phone) !== null &&
      this.keyOf(phone) === this.keyOf(this.business.phone)
    );
  }

  private isUnknown(phone: string): boolean {
    const key = this.keyOf(phone);
    return key !== null && !this.site.businesses.some((any) => this.keyOf(any.phone) === key);
  }

  private isAt({ address, country, serviceAreaOnly }: Business, written: string | null): boolean {
    if (!address || !written || serviceAreaOnly) return false;
    const number = /\d+/.exec(address.lines.join())?.[0] ?? '';
    return written.includes(number) && isSamePlace(address, written, country);
  }

  private voiceNumbersIn(text: string): string[] {
    return phonesIn(text.replace(/\b(fax|f)\b[.:\s]*[\d\s().+-]+/gi, ' '), this.business.country);
  }

  /** By its last digits alone, so that no way of writing the number can hide it. */
  private passagesWithPhone(): Sighting<string>[] {
    const digits = lastDigits(this.keyOf(this.business.phone) ?? '');
    const all = passagesOn(this.site);
    const allDigits = this.site.once(all, () => all.map(({ thing }) => thing.replace(/\D/g, '')));
    return all.filter((_, index) => digits !== '' && allDigits[index]?.includes(digits));
  }

  private passagesWithAddress(): Sighting<string>[] {
    const { address, country, serviceAreaOnly } = this.business;
    if (!address || serviceAreaOnly) return [];
    const number = new RegExp(`\\b${this.houseNumber}(?!\\d)`);
    return passagesOn(this.site).filter(
      ({ thing }) =>
        number.test(thing) &&
        this.isAt(this.business, findAddress(thing, address, country)?.value ?? null),
    );
  }
}
