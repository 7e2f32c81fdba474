import { detached } from './page-facts';

const maxRemembered = 20_000;
const maxRememberedLength = 300;

// Pages repeat their menus' links, and parsing an address costs far more than looking it up.
const remembered = new Map<string, string | null>();

function parse(href: string, base: string): string | null {
  return URL.parse(href, base)?.href.split('#', 1)[0] ?? null;
}

/** Resolves addresses against `base`, dropping fragments. */
export function urlResolver(base: string): (href: string) => string | null {
  const root = parse('/', base) ?? base;
  const folder = parse('./', base) ?? base;
  const itself = parse('', base);
  return (whole) => {
    const fragment = whole.indexOf('#');
    if (fragment === 0) return itself;
    const href = fragment < 0 ? whole : whole.slice(0, fragment + 1);
    if (
      href.length > maxRememberedLength ||
      !/^[\w./]/.test(href) ||
      /^https?:(?!\/\/)/i.test(href)
    ) {
      return parse(href, base);
    }
    const absolute = href.startsWith('https://') || href.startsWith('http://');
    const key = absolute ? href : `${href.startsWith('/') ? root : folder} ${href}`;
    let url = remembered.get(key);
    if (url === undefined) {
      if (remembered.size === maxRemembered) remembered.clear();
      url = parse(href, base);
      remembered.set(detached(key), url);
    }
    return url;
  };
}
