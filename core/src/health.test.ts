import { expect, test } from 'vitest';

import { healthScore } from './health';

const issue = (type, weight, rule = type, pageUrl = '/') => ({ type, weight, rule, pageUrl });

test.each([
  ['no pages', [], 0, null],
  ['no issues', [], 3, 100],
  ['a title on one of two pages', [issue('metaTitle', 4)], 2, 80],
  [
    'a type once, at its heaviest',
    [issue('metaTitle', 0, 'long'), issue('metaTitle', 4), issue('metaTitle', 4, 'twin')],
    1,
    60,
  ],
  [
    'each other rule once',
    [issue('other', 3, 'a'), issue('other', 3, 'a'), issue('other', 2, 'b')],
    1,
    50,
  ],
  ['a page capped at 10', ['a', 'b', 'c'].map((rule) => issue('other', 4, rule)), 2, 50],
  ['pages apart', [issue('altText', 1), issue('altText', 1, 'altText', '/b')], 3, 93],
])('%s', (_name, issues, pages, score) => {
  expect(healthScore(issues, pages)).toBe(score);
});
