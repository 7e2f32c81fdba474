import { suggestSites } from './suggestions';

test('suggests each site on the profiles once, by its home page, most used first', () => {
  const websites = [
    'solo.example',
    'https://www.chain.example/north?utm_source=maps',
    'http://chain.example/south',
    'https://www.facebook.com/corner-shop',
    null,
  ];
  const locations = websites.map((website, index) => ({ id: `${index}`, title: 'Shop', website }));
  expect(suggestSites(locations).map((site) => [site.url, site.locations.length])).toEqual([
    ['https://www.chain.example', 2],
    ['solo.example', 1],
  ]);
});
