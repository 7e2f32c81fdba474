import type { Business } from '../audit-result';
import type { Page } from '../crawl/page';
import { dialsOn, markedOn } from '../local/sightings';
import { groupBy, type Site } from '../site';

export const placeholderText = /\blorem ipsum dolor\b/i;

export const titleSeparator = / [|·•»–—-] /g;

type Value = string | null | undefined;

const agreed = (values: Value[]) => (new Set(values).size === 1 ? (values[0] ?? null) : null);

/** The ending that most titles share, which is how the site names itself. */
function commonEnding(pages: Page[]): string | null {
  const endings = groupBy(pages, ({ title }) => title?.split(titleSeparator).slice(1).at(-1));
  return (
    [...endings].find(([, { length }]) => length > 1 && length >= pages.length / 2)?.[0] ?? null
  );
}

/** What a site offers to draft from: each page's own words, and the business's name and town. */
export class Material {
  private readonly uses = new Map<string, number>();
  private readonly landings: Map<string, Business[]>;
  private readonly siteName: string | null;
  private readonly hasBranches: boolean;

  constructor(private readonly site: Site) {
    this.landings = groupBy(site.businesses, (business) => site.landingPageOf(business)?.url);
    const marked = markedOn(site).map(({ thing }) => thing);
    this.siteName = agreed(marked.map(({ name }) => name)) ?? commonEnding(site.originals);
    const addresses = new Set(marked.flatMap(({ address }) => address ?? []));
    this.hasBranches = addresses.size > 1 || dialsOn(site).length > 2;
    for (const page of site.originals) {
      for (const text of new Set([...page.headings, ...page.paragraphs])) {
        this.uses.set(text, (this.uses.get(text) ?? 0) + 1);
      }
    }
  }

  /** Text that other pages have too says nothing about this one. */
  own(texts: string[]): string[] {
    return texts.filter((text) => (this.uses.get(text) ?? 0) <= 1 && !placeholderText.test(text));
  }

  /** A name or town only where every profile that the page could be about agrees on it. */
  businessOf(page: Page): { name: string | null; town: string | null } {
    const linking = this.landings.get(page.url);
    const businesses = linking ?? this.site.businesses;
    const { name, town } = this.site.once(businesses, () => ({
      name: agreed(businesses.map(({ title }) => title)),
      town: agreed(businesses.map((one) => (one.serviceAreaOnly ? null : one.address?.town))),
    }));
    // The page may be about a branch whose profile is not linked.
    const isSure = linking !== undefined || !this.hasBranches;
    const ownName = page.siteName ?? this.siteName;
    return isSure ? { name: name ?? ownName, town } : { name: ownName ?? name, town: null };
  }
}
