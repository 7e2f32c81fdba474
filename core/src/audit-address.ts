export type SiteAddress =
  | {
      ok: true;
      url: string;
      /** The same address over http, to try next when no scheme was typed. */
      fallbackUrl: string | null;
    }
  | { ok: false; problem: string };

const maxLength = 2_000;
const trackingParameter =
  /^(utm_\w+|gclid|gbraid|wbraid|fbclid|msclkid|srsltid|mc_[ce]id|_gl?a?)=/i;

/** Drops campaign tags, which name a visit and not a page. Other parameters keep their spelling. */
export function withoutTracking(url: string): string {
  const start = url.indexOf('?');
  if (start < 0) return url;
  const parameters = url.slice(start + 1).split('&');
  const query = parameters.filter((parameter) => !trackingParameter.test(parameter)).join('&');
  return url.slice(0, query ? start + 1 : start) + query;
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Reads a website's address as people type or paste it: `example.com`, ` WWW.Example.com/a `. */
export function parseSiteAddress(typed: string): SiteAddress {
  const refuse = (problem: string) => ({ ok: false, problem }) as const;
  if (typed.length > maxLength) return refuse('That address is too long.');
  const text = typed.replace(/[\u200b-\u200f\ufeff]/g, '').replace(/^[\s<"'“]+|[\s>"'”.,;]+$/g, '');
  if (text === '') return refuse('Enter the website’s address, such as example.com.');

  const scheme = /^(https?)(?::[/\\]*|\/\/)/i.exec(text);
  if (!scheme && /^[a-z][a-z+-]*:(?!\d)/i.test(text)) {
    return refuse('The address must start with http:// or https://.');
  }
  const rest = text.slice(scheme?.[0].length ?? 0).replace(/^\/\//, '');
  const url = parseUrl(`${scheme?.[1] ?? 'https'}://${rest}`);
  if (url?.username || url?.password) {
    return refuse('Enter the website’s address without an email address, user name or password.');
  }
  if (!url || !/^(localhost|\[.+\]|[\w-]+(\.[\w-]+)+\.?)$/.test(url.hostname)) {
    return refuse('That is not a website address. Enter one such as example.com.');
  }
  const address = withoutTracking(`${url.origin}${url.pathname}${url.search}`);
  const fallbackUrl = scheme ? null : address.replace('https:', 'http:');
  return { ok: true, url: address, fallbackUrl };
}
