import { withoutTracking } from '@local-seo/core/audit-address';
import type { Business } from './audit-result';
import type { Crawl } from './crawl/crawl-site';
import { profileLink } from './crawl/start';
import type { Page } from './crawl/page';
import { destinationOf, type Target } from './crawl/target';

type Shared = 'title' | 'description' | 'fingerprint';

const pageNumber = /\/page\/\d+\/?$|[?&]\w*(page|paged|pg|offset|start)=\d+$/i;

const viewParameters =
  /(?=\?)([?&](sort(_?by)?|order(by)?|dir|view|filter[\w.]*|ref|source|(php)?sess(ion)?_?id)=[^&?]*)+$/i;

/** What is left of an address without the parts that servers commonly ignore. */
const looseAddress = (url: string) =>
  url
    .toLowerCase()
    .replace(/^https?:\/\/(www\.)?|\?.*$/g, '')
    .replace(/\/((index|default)\.(html?|php|aspx?))?$|\.html$/, '');

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string | null | undefined) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** A finished crawl, with the look-ups that rules share. */
export class Site {
  readonly pages: Page[];
  readonly sawWholeSite: boolean;
  /** The pages that compete in search results: not noindex, and no copy of another. */
  readonly originals: Page[];
  private readonly aliases = new Map<Page, Page>();
  private readonly memos = new Map<unknown, unknown>();
  private readonly sharing: Record<Shared, Map<string, Page[]>>;

  constructor(
    readonly crawl: Crawl,
    readonly businesses: Business[],
  ) {
    // The order of arrival differs from crawl to crawl, and findings must not.
    this.pages = crawl.pages.toSorted((a, b) => (a.url < b.url ? -1 : 1));
    this.sawWholeSite =
      crawl.cappedBecause === null &&
      !crawl.sitemaps.failed &&
      [...crawl.targets.values()].every(
        ({ kind, state, failure }) => kind === 'file' || (state !== 'failed' && failure === null),
      );
    this.findAliases();
    this.originals = this.pages.filter(
      (page) => !page.noindex && !this.namesAnother(page) && !this.aliases.has(page),
    );
    const sharing = (part: Shared) => groupBy(this.originals, (page) => page[part]?.toLowerCase());
    this.sharing = {
      title: sharing('title'),
      description: sharing('description'),
      fingerprint: sharing('fingerprint'),
    };
  }

  targetAt(url: string | null): Target | undefined {
    return url === null ? undefined : this.crawl.targets.get(withoutTracking(url));
  }

  /** The crawled page that an address leads to, after any redirects. */
  pageAt(url: string | null): Page | null {
    const target = this.targetAt(url);
    return (target && destinationOf(target)?.page) ?? null;
  }

  /** The page that a profile's website link opens. */
  landingPageOf(business: Business): Page | null {
    return this.once(business, () => this.pageAt(profileLink(business.website)));
  }

  /** For `/index.html`, say, the same page at `/`. Otherwise the page itself. */
  mainCopyOf(page: Page): Page {
    return this.aliases.get(page) ?? page;
  }

  /** Its canonical is another address, and not one that merely leads back to it. */
  namesAnother(page: Page): boolean {
    const { canonical } = page;
    if (canonical === null || !canonical.startsWith('http')) return false;
    return this.pageAt(canonical) !== page;
  }

  /** Google would show another of the site's pages in its place, or none. */
  isLeftOutOfSearch(page: Page): boolean {
    return page.noindex || (this.pageAt(page.canonical) ?? this.mainCopyOf(page)) !== page;
  }

  /** Another page with the same value. Later pages of a list, and translations, may share one. */
  twinOf(page: Page, part: Shared): { twin: Page; others: number } | null {
    const group = this.sharing[part].get(page[part]?.toLowerCase() ?? '') ?? [];
    const counts = (member: Page) => {
      const first = member.url.replace(pageNumber, '');
      const continued = first !== member.url && (this.pageAt(first) ?? this.pageAt(`${first}/`));
      return !continued || continued[part] !== member[part];
    };
    if (group.length < 2) return null;
    const members = this.once(group, () => new Set(group.filter(counts)));
    if (!members.has(page)) return null;
    for (const twin of members) {
      const translated = page.alternates.some(({ url }) => url === twin.url);
      if (twin !== page && !translated) return { twin, others: members.size - 1 };
    }
    return null;
  }

  /** Computes something about the whole site once, however many pages ask. */
  once<Value>(key: unknown, compute: () => Value): Value {
    if (!this.memos.has(key)) this.memos.set(key, compute());
    return this.memos.get(key) as Value;
  }

  private findAliases() {
    const rank = (page: Page) =>
      page.url.length +
      (page.canonical === page.url ? 0 : 40_000) +
      (page.noindex || this.namesAnother(page) ? 80_000 : 0) +
      (page.url.startsWith('https:') ? 0 : 20_000) +
      (page.target.inSitemap ? 0 : 10_000) +
      (page.url.startsWith(new URL(this.crawl.start.url).origin) ? 0 : 5_000);
    const sameness = (page: Page) => `${looseAddress(page.url)} ${page.fingerprint} ${page.title}`;
    for (const copies of groupBy(this.pages, sameness).values()) {
      if (copies.length === 1) continue;
      const main = copies.reduce((best, page) => (rank(page) < rank(best) ? page : best));
      for (const copy of copies) if (copy !== main) this.aliases.set(copy, main);
    }
    // A list that is only sorted or filtered needs a canonical, not a title of its own.
    for (const page of this.pages) {
      const plain = this.pageAt(page.url.replace(viewParameters, ''));
      if (
        plain &&
        plain !== page &&
        plain.title === page.title &&
        this.mainCopyOf(plain) !== page
      ) {
        this.aliases.set(page, this.mainCopyOf(plain));
      }
    }
  }
}
