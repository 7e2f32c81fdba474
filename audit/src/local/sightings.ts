import type { Page } from '../crawl/page';
import type { Finding } from '../rule';
import type { Site } from '../site';
import type { MarkedBusiness } from './local-business';

export interface Sighting<Thing> {
  thing: Thing;
  page: Page;
}

/**
 * Each distinct thing once, with the first page that has it: a footer is one fault, not one for
 * every page. The start page comes first, then shorter addresses.
 */
function sightings<Thing>(site: Site, thingsOf: (page: Page) => Thing[]): Sighting<Thing>[] {
  const rank = (page: Page) => (page.target === site.crawl.start ? 0 : page.url.length);
  const found = new Map<string, Sighting<Thing>>();
  for (const page of site.pages.toSorted((a, b) => rank(a) - rank(b))) {
    for (const thing of thingsOf(page)) {
      const key = typeof thing === 'string' ? thing : JSON.stringify(thing);
      if (!found.has(key)) found.set(key, { thing, page });
    }
  }
  return [...found.values()];
}

export const markedOn = (site: Site): Sighting<MarkedBusiness>[] =>
  site.once(markedOn, () => sightings(site, (page) => page.contact.marked));

export const dialsOn = (site: Site): Sighting<string>[] =>
  site.once(dialsOn, () => sightings(site, (page) => page.contact.dials));

export const passagesOn = (site: Site): Sighting<string>[] =>
  site.once(passagesOn, () => sightings(site, (page) => page.contact.passages));

/** Turns a search of the whole site into a rule's check of one page. */
export const perPage = (search: (site: Site) => Sighting<Finding>[]) => (page: Page, site: Site) =>
  site
    .once(search, () => search(site))
    .flatMap((found) => (found.page === page ? found.thing : []));
