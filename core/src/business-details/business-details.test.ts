import { expect, test } from 'vitest';

import { judgePairs } from '../../test/labelled-pairs';
import { findAddress } from './find-address';
import { phonesIn } from './phone';

test('every tuning pair comes out as labelled', () => {
  const { harmless, different, flagged, passed } = judgePairs('tuning');
  expect(Math.min(harmless, different)).toBeGreaterThan(100);
  expect([...flagged, ...passed]).toEqual([]);
});

const address = {
  lines: ['12 Main Street', 'Suite 4'],
  town: 'Salem',
  region: 'OR',
  postalCode: '97301',
};

test.each([
  [
    'Since 1998 we are at 12 Main St #4, Salem, OR 97301. Call us.',
    '12 Main St #4, Salem, OR 97301',
    true,
  ],
  ['Ste 4\n12 Main St\nSalem, OR 97301', 'Ste 4, 12 Main St, Salem, OR 97301', true],
  ['12 Main St Ste 4\n(503) 555-0142\nLicence 20431', '12 Main St Ste 4', true],
  ['At 12 Main St #4, Salem, OR. Call Today', '12 Main St #4, Salem, OR', true],
  ['At 12 Main St #4, Salem. Free Parking', '12 Main St #4, Salem', true],
  ['12 Main St #4, Salem, OR. Licence 20431', '12 Main St #4, Salem, OR', true],
  ['12 Main St #4, St. Paul, MN. Call Today', '12 Main St #4, St. Paul, MN', false],
  ['12 Main St #4, Salem. We have served 10000 people', '12 Main St #4, Salem', true],
  ['12 main st #4, eugene, or 97401', '12 main st #4, eugene, or 97401', false],
  ['12 Main St Ste 4 Eugene OR', '12 Main St Ste 4 Eugene OR', false],
  [
    '9 Elm Rd, Eugene, OR 97401\n21 Main St #4, Salem, OR 97301',
    '21 Main St #4, Salem, OR 97301',
    false,
  ],
])('finds the address in %j', (text, value, same) => {
  expect(findAddress(text, address, 'US')).toEqual({ value, same });
});

test('finds no address in a text without one', () => {
  expect(findAddress('Open 7 days, 20 years in Salem, OR 97301', address, 'US')).toBeNull();
});

test('finds phone numbers, and not postal codes or dates', () => {
  const text = 'OR 97301 (503) 555-0142 or +1 503.555.0199, since 2019-04-12';
  expect(phonesIn(text, 'US')).toEqual(['(503) 555-0142', '+1 503.555.0199']);
});
