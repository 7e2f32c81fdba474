import type { Business } from '../audit-result';
import type { Page } from '../crawl/page';
import { groupBy, type Site } from '../site';

export const placeholderText = /\blorem ipsum dolor\b/i;

/** What a site offers to draft from: each page's own words, and the business's name and town. */
export class Material {
  private readonly uses = new Map<string, number>();
  private readonly landings: Map<string, Business[]>;

  constructor(private readonly site: Site) {
    this.landings = groupBy(site.businesses, ({ website }) => site.landingPageAt(website)?.url);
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
    const businesses = this.landings.get(page.url) ?? this.site.businesses;
    const { name, town } = this.site.once(businesses, () => {
      const agreed = (values: (string | null | undefined)[]) =>
        new Set(values).size === 1 ? (values[0] ?? null) : null;
      return {
        name: agreed(businesses.map(({ title }) => title)),
        town: agreed(
          businesses.map(({ address, serviceAreaOnly }) =>
            serviceAreaOnly ? null : address?.town,
          ),
        ),
      };
    });
    return { name: name ?? page.siteName, town };
  }
}
