import type { Business } from '../audit-result';
import { markedOn } from '../local/sightings';
import type { Rule } from '../rule';

function markupFor({ title, phone, address, country, serviceAreaOnly }: Business, url: string) {
  const place =
    address && !serviceAreaOnly
      ? {
          '@type': 'PostalAddress',
          streetAddress: address.lines.join(', '),
          addressLocality: address.town,
          addressRegion: address.region,
          postalCode: address.postalCode,
          addressCountry: country,
        }
      : null;
  const markup = {
    '@context': 'https://schema.org',
    '@type': 'LocalBusiness',
    name: title,
    url,
    telephone: phone,
    address: place,
  };
  // It will be pasted inside a <script>.
  return JSON.stringify(markup, (_key, value: unknown) => value ?? undefined, 2).replaceAll(
    '<',
    '\\u003c',
  );
}

export const localBusinessMissing: Rule = {
  id: 'local-business-missing',
  type: 'other',
  severity: 'advisory',
  title: 'Site has no LocalBusiness markup',
  why: 'This markup gives Google your name, address, phone and hours in a form that it can match to your profile.',
  fix: 'Add a LocalBusiness block in JSON-LD to your home or contact page. Most SEO plugins can.',
  on: 'start',
  checkSite(home, site) {
    const isLocal = site.businesses.length > 0 || home.contact.dials.length > 0;
    const isMarked =
      markedOn(site).length > 0 || site.pages.some((page) => page.contact.hasMicrodata);
    const [only] = site.businesses.length === 1 ? site.businesses : [];
    return isLocal && !isMarked && { proposed: only && markupFor(only, home.url) };
  },
};
