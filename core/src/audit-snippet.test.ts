import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cutToSnippet, fitsSnippet, pixelWidth } from './audit-snippet';

test.each([
  ['iiiii', 22],
  ['WWWWW', 94],
  ['Café', 42],
  ['Cafe\u0301', 42],
  ['東京', 40],
])('%s is %i pixels wide in a title', (text, width) => {
  expect(pixelWidth(text, 'title')).toBe(width);
});

test('a cut falls after a word, and always fits', () => {
  expect(cutToSnippet('Plumbing, '.repeat(9), 'title')).toBe(`${'Plumbing, '.repeat(4)}Plumbing…`);
  const text = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(text, (any) => fitsSnippet(cutToSnippet(any, 'title'), 'title')),
    { seed: 1 },
  );
});
