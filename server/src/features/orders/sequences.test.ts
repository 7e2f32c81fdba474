import { expect, test } from 'vitest';

import { runSequences } from '../../../test/order-sequences';

test('in random sequences no paid order is lost or fulfilled twice, and no unpaid one runs a fix', async () => {
  const verdicts = await runSequences({ count: 24, waveSize: 12 });
  expect(verdicts.filter(({ faults }) => faults.length > 0)).toEqual([]);
  expect(verdicts.some(({ wasLate }) => wasLate)).toBe(true);
  expect(verdicts.map(({ state }) => state)).toEqual(
    expect.arrayContaining(['complete', 'failed']),
  );
}, 300_000);
