import { expect, test } from 'vitest';

import { parseSiteAddress } from './audit-address';

test.each([
  ['example.com', 'https://example.com/', 'http://example.com/'],
  [' WWW.Example.com/About. ', 'https://www.example.com/About', 'http://www.example.com/About'],
  ['localhost:3000', 'https://localhost:3000/', 'http://localhost:3000/'],
  ['<HTTP://example.com/#top>', 'http://example.com/', null],
  ['https//example.com', 'https://example.com/', null],
  ['https://bäckerei.example/?p=2&utm_source=gbp', 'https://xn--bckerei-5wa.example/?p=2', null],
])('%s is read', (typed, url, fallbackUrl) => {
  expect(parseSiteAddress(typed)).toEqual({ ok: true, url, fallbackUrl });
});

test.each([
  ['', 'Enter'],
  ['my shop', 'not a website address'],
  ['example', 'not a website address'],
  ['me@example.com', 'email'],
  ['ftp://example.com', 'http'],
  ['javascript:alert(1)', 'http'],
])('%j is refused', (typed, cause) => {
  expect(parseSiteAddress(typed)).toEqual({ ok: false, problem: expect.stringContaining(cause) });
});
