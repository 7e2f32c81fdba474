import { expect, test } from 'vitest';

import { publishedValue, valueProblem } from './fixes';

test.each([
  ['metaTitle', ' Two\r\n lines\u0000\u00a0here ', 'Two lines here'],
  ['canonical', ' HTTPS://Example.com ', 'https://example.com/'],
  ['canonical', 'https://example.com/café?a=1', 'https://example.com/caf%C3%A9?a=1'],
] as const)('%s %j is published as %j', (kind, typed, published) => {
  expect(valueProblem(kind, typed)).toBeNull();
  expect(publishedValue(kind, typed)).toBe(published);
});

test.each([
  ['metaTitle', ' \n', /Write a value/],
  ['altText', 'x'.repeat(513), /at most 512/],
  ['canonical', '/about/', /full address/],
  ['canonical', 'javascript:alert(1)', /full address/],
  ['canonical', 'https://example.com/#top', /full address/],
  ['canonical', 'https://example.com:port/', /full address/],
] as const)('refuses case %#, a %s', (kind, typed, problem) => {
  expect(valueProblem(kind, typed)).toMatch(problem);
});
