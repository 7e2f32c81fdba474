import { expect, test } from 'vitest';

import { audit, auditChanged, business, jsonLd, origin, page } from '../../test/sample-site';

const mismatches = ({ issues }) =>
  issues
    .filter(({ rule }) => rule.endsWith('-mismatch'))
    .map(({ rule, pageUrl, currentValue }) => [rule, pageUrl.replace(origin, ''), currentValue]);

test('in a chain, only the branches that differ are reported, each on its own page', async () => {
  const branches = Array.from({ length: 60 }, (_, n) => ({
    ...business,
    address: { ...business.address, lines: [`${n + 1} Millrace Avenue`] },
    phone: `(503) 555-01${n + 10}`,
    website: `${origin}/branch/${n}`,
  }));
  const headOffice =
    '<footer><a href=tel:+18005550100>(800) 555-0100</a> 9 Head St, Salem, OR</footer>';
  const routes = {
    '/': page('/', { links: branches.map(({ website }) => website), body: headOffice }),
  };
  for (const n of branches.keys()) {
    const street = n === 5 ? '77 Oak St' : `${n + 1} Millrace Ave.`;
    const phone = { 7: '<p>503.555.0199</p>', 9: '' }[n] ?? `<p>503.555.01${n + 10}</p>`;
    const body = `<p>${street}</p><p>Alder Falls, OR 97301</p>${phone}${headOffice}`;
    routes[`/branch/${n}`] = page(`/branch/${n}`, { body });
  }
  expect(mismatches(await audit(routes, { businesses: branches }))).toEqual([
    ['address-mismatch', '/branch/5', '77 Oak St, Alder Falls, OR 97301'],
    ['phone-mismatch', '/branch/7', '503.555.0199'],
  ]);
});

const marked = (telephone, streetAddress) =>
  jsonLd({
    '@type': 'Plumber',
    name: 'Acme',
    telephone,
    address: { streetAddress, addressLocality: 'Alder Falls' },
  });
const right = '<p>214 Millrace Ave, Alder Falls, OR. Call (503) 555-0142.</p>';

test.each([
  [
    'old phone in the markup',
    right + marked('503-555-0199', '214 Millrace Ave'),
    [['phone-mismatch', '/', '503-555-0199']],
  ],
  [
    'old address in the markup',
    right + marked('+15035550142', '9 Oak St'),
    [['address-mismatch', '/', '9 Oak St, Alder Falls']],
  ],
  ['a branch that is not linked', right + marked('503-555-0199', '9 Oak St'), []],
  ['a district added', '<p>214 Millrace Ave, Old Town, Alder Falls, OR 97301</p>', []],
  [
    'another postal code',
    '<p>214 Millrace Ave, Alder Falls 97399</p>',
    [['address-mismatch', '/', '214 Millrace Ave, Alder Falls 97399']],
  ],
  ['a licence number', '<p>Licence 5035550199</p>', []],
  ['no details at all', '', []],
])('%s', async (_name, body, expected) => {
  const site = { home: { body }, a: { body }, businesses: [business] };
  expect(mismatches(await auditChanged(site))).toEqual(expected);
});
