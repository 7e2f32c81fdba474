import { extractFacts } from '@local-seo/audit/facts/extract-facts';
import { expect, test } from 'vitest';

import { judge } from './verdict';

const details = {
  name: 'Maple Dental',
  address: { lines: ['12 Main Street'], town: 'Salem', region: 'OR', postalCode: '97301' },
  phone: '(503) 555-0142',
};
const line = { title: '', targetUrl: 'https://maple.example/care' };

const verdictOf = (product, html, { status = 200, hideAddress = false } = {}) =>
  judge({ status, headers: {}, facts: extractFacts(html, 'https://site.example/a', {}) }, line, {
    product,
    country: 'US',
    details: { ...details, hideAddress },
  });

const data = (business) =>
  `<script type="application/ld+json">${JSON.stringify({ '@type': 'Dentist', ...business })}</script>`;
const name = '<h1>Maple Dental</h1>';
const address = '<p>12 Main St<br>Salem, Oregon 97301</p>';
const phone = '<p>+1 503-555-0142</p>';
const marked = {
  name: 'Maple Dental',
  telephone: '+15035550142',
  address: { streetAddress: '12 Main St' },
};

test.each([
  ['text', name + address + phone, 'confirmed'],
  [
    'an address over several blocks',
    `${name}<p>12 Main St</p><p>Salem, OR 97301</p>${phone}`,
    'confirmed',
  ],
  [
    'another postal code in the next block',
    `${name}<p>12 Main St</p><p>Salem, OR 97302</p>${phone}`,
    'differs',
  ],
  [
    'structured data beside a neighbour’s',
    data({ name: 'Oak Dental', telephone: '5035550199' }) + data(marked),
    'confirmed',
  ],
  ['a wrong number in structured data', data({ ...marked, telephone: '5035550124' }), 'differs'],
  [
    'only the directory’s own number, in its footer',
    `${name}${address}<footer>202-555-0100</footer>`,
    'confirmed',
  ],
  ['a longer name', `<h1>Maple Dental Group</h1>${address}${phone}`, 'differs'],
  [
    'a wrong heading above a right one',
    `<h1>Maple Dentl</h1>${address}${phone}<h2>Maple Dental</h2>`,
    'differs',
  ],
  [
    'a heading that adds the town',
    `<h1>Maple Dental in Salem, OR</h1>${address}${phone}`,
    'confirmed',
  ],
  ['a name alone', name, 'unchecked'],
  ['another business', '<h1>Oak Dental</h1><p>9 Elm St, Salem, OR 97301</p>', 'missing'],
  ['an app’s empty shell', '<div id="root"></div><script src="app.js"></script>', 'unchecked'],
  ['a challenge', '<title>Just a moment...</title><p>Checking</p>', 'unchecked'],
])('a listing with %s', (_, html, result) => {
  expect(verdictOf('citations', html).result).toBe(result);
});

test('a hidden address that a directory shows is a mismatch', () => {
  const hidden = (html) => verdictOf('citations', html, { hideAddress: true }).result;
  expect(hidden(data(marked))).toBe('differs');
  expect(hidden(name + address + phone)).toBe('differs');
  expect(hidden(`${name}<p>Salem, OR</p>${phone}`)).toBe('confirmed');
  expect(hidden(data({ ...marked, address: 'Salem, OR 97301' }))).toBe('confirmed');
});

test.each([
  ['<a href="http://www.maple.example/care/#top" rel="nofollow ugc">care</a>', ['nofollow', 'ugc']],
  ['<meta name="robots" content="nofollow"><a href="//maple.example/care">care</a>', ['nofollow']],
  ['<a href="https://maple.example/">home</a>', undefined],
  ['<a href="https://maple.example.evil.example/care">care</a>', undefined],
  [
    '<p>https://maple.example/care</p><!-- <a href="https://maple.example/care">care</a> -->',
    undefined,
  ],
])('the rel of %s', (html, rel) => {
  expect(verdictOf('authority', html)).toMatchObject(
    rel ? { seen: { rel } } : { result: 'missing' },
  );
});

test('a link from the customer’s own site proves nothing', () => {
  const facts = extractFacts('<a href="/care">Our care</a>', 'https://www.maple.example/', {});
  expect(judge({ status: 200, headers: {}, facts }, line, { product: 'authority' })).toEqual({
    result: 'missing',
    reason: 'The address leads to the customer’s own site.',
  });
});

test.each([
  [404, 'missing'],
  [410, 'missing'],
  [403, 'unchecked'],
  [429, 'unchecked'],
  [503, 'unchecked'],
  [999, 'unchecked'],
])('status %i is %s', (status, result) => {
  expect(verdictOf('citations', name + address + phone, { status }).result).toBe(result);
});
