import { crawlLimits } from './limits';
import { pathOf, siteOf } from './site-scope';
import type { Target } from './target';

const fileExtension =
  /\.(jpe?g|png|gif|webp|avif|svg|ico|bmp|tiff?|pdf|zip|gz|bz2|xz|tar|rar|7z|dmg|exe|docx?|xlsx?|pptx?|csv|txt|ics|vcf|epub|mp[34]|m4[av]|mov|webm|wav|css|js|json|xml|rss|woff2?)(\?|$)/i;

/** Requesting these does something, or they work only in a browser. */
const actions =
  /^\/cdn-cgi\/|\/(wp-login\.php|xmlrpc\.php|wp-admin|log-?out|sign-?out|cart\/(add|change|clear))([/?.]|$)|[?&](add[-_]to[-_](cart|wishlist)|remove_item|replytocom|_wpnonce|share|action=(logout|delete))\b/i;

const endsInDate = /\b(19|2\d)\d\d[/-]\d\d?([/-]\d\d?)?\/?$/;
const onlyAnId = /\?(p|\w*id|cat|paged?)=\d+$/i;

class Queue {
  private items: Target[] = [];
  private next = 0;

  push(target: Target) {
    this.items.push(target);
  }

  /** Passes over those that were asked out of turn. */
  peek(kind: Target['kind']): Target | undefined {
    for (; this.next < this.items.length; this.next++) {
      const target = this.items[this.next];
      if (target?.state === 'queued' && target.kind === kind) return target;
    }
    return undefined;
  }
}

/** Every address that the crawl knows, and which to ask next. */
export class Frontier {
  readonly targets = new Map<string, Target>();
  queued = 0;
  /** Why some of the site's own addresses were left out, if any were. */
  leftOut: string | null = null;
  private readonly sites = new Set<string | null>();
  private readonly shapes = new Map<string, number>();
  private readonly pageQueues = Array.from({ length: 32 }, () => new Queue());
  private readonly fileQueue = new Queue();

  constructor(
    private readonly maxAddresses: number,
    private readonly external: boolean,
  ) {}

  adoptSiteOf(url: string) {
    this.sites.add(siteOf(url));
    const target = this.targets.get(url);
    if (target) Object.assign(target, { internal: true, kind: 'page' });
  }

  isInternal(url: string): boolean {
    return this.sites.has(siteOf(url));
  }

  /** Null for anything but a web address, and once the table is full. */
  add(url: string, wanted: Target['kind'], { inSitemap = false, hops = 0 } = {}): Target | null {
    let target = this.targets.get(url);
    if (target && !inSitemap && (target.kind === 'page' || wanted === 'file')) return target;
    if (!target && (!/^https?:/.test(url) || url.length > crawlLimits.addressLength)) return null;
    const internal = target?.internal ?? this.isInternal(url);
    const kind = wanted === 'page' && internal && !fileExtension.test(url) ? 'page' : 'file';

    if (!target) {
      if (this.targets.size >= this.maxAddresses) {
        this.leftOut = `The site has more than ${this.maxAddresses} addresses, counting images.`;
        return null;
      }
      target = {
        url,
        internal,
        kind,
        state: 'unasked',
        status: null,
        problem: null,
        failure: null,
        redirect: null,
        hops,
        setsCookie: false,
        bytes: null,
        inSitemap,
        isVariant: false,
        page: null,
      };
      this.targets.set(url, target);
    } else if (kind === 'page' && target.kind === 'file') {
      Object.assign(target, { kind, state: 'unasked' });
    }
    target.inSitemap ||= inSitemap;
    if (target.state === 'unasked' && (internal || this.external)) this.enqueue(target);
    return target;
  }

  peek(kind: Target['kind']): Target | undefined {
    if (kind === 'file') return this.fileQueue.peek(kind);
    for (const queue of this.pageQueues) {
      const target = queue.peek(kind);
      if (target) return target;
    }
    return undefined;
  }

  private enqueue(target: Target) {
    const path = pathOf(target.url);
    if (actions.test(path)) return;
    const queue = target.kind === 'file' ? this.fileQueue : this.queueForPage(path, target);
    if (!queue) {
      this.leftOut = `Addresses like ${target.url} go on without end, so only some were read.`;
      return;
    }
    target.state = 'queued';
    queue.push(target);
    this.queued++;
  }

  /** The more addresses look alike, the longer they wait, so a calendar cannot starve the rest. */
  private queueForPage(path: string, target: Target): Queue | undefined {
    const { inSitemap } = target;
    const [pathname = '', query] = path.split('?', 2);
    const isVariant = !inSitemap && (query !== undefined || endsInDate.test(pathname));
    const shape = pathname.replace(/\d+/g, '0') + (isVariant ? '?' : '');
    const count = (this.shapes.get(shape) ?? 0) + 1;
    this.shapes.set(shape, count);
    if (isVariant && count > crawlLimits.variants && !onlyAnId.test(path)) return undefined;
    if (!inSitemap && pathname.split('/').length > crawlLimits.pathSegments) return undefined;
    target.isVariant = isVariant && count > 3;
    return this.pageQueues[Math.floor(Math.log2(count)) + (target.isVariant ? 8 : 0)];
  }
}
