import fc from 'fast-check';
import { expect, test } from 'vitest';

import { currencies, formatMoney, moneyInput, parseMoney } from './money';

test.for([
  ['49', 4900],
  ['49.5', 4950],
  ['49,50', 4950],
  [' $1,249.50 ', 124_950],
  ['1,249', 124_900],
  ['19.99 usd', 1999],
  ['0.07', 7],
  ['1.005', null],
  ['0,500', null],
  ['1.249,50', null],
  ['-5', null],
  ['1e3', null],
  ['€5', null],
  ['', null],
])('%j in dollars is %j cents', ([text, cents]) => {
  expect(parseMoney(text, 'USD')).toBe(cents);
});

test('yen have no decimals', () => {
  expect(formatMoney(4900, 'JPY')).toBe('¥4,900');
  expect(parseMoney('49.50', 'JPY')).toBeNull();
});

test('what is written is read back exactly', () => {
  const roundTrip = fc.property(
    fc.nat(999_999_999),
    fc.constantFrom(...currencies),
    (cents, currency) => {
      expect(parseMoney(formatMoney(cents, currency), currency)).toBe(cents);
      expect(parseMoney(moneyInput(cents, currency), currency)).toBe(cents);
    },
  );
  fc.assert(roundTrip, { seed: 1, numRuns: 500 });
});
