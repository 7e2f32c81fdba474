import { describe, expect, it } from 'vitest';

import { describeSwing, findSwings, isSwing, isUnusual } from './swing';

describe('a swing', () => {
  it.each([
    [50, 20, 30, true, true],
    [20, 14, 30, true, false],
    [20, 15, 30, false, false],
    [20, 26, 30, true, false],
    [19, 0, 30, false, true],
    [0, 90, 30, false, true],
    [0, 0, 30, false, false],
    [100, 93, 7, true, false],
    [65, 35, 30, true, true],
    [65, 36, 30, true, false],
  ])('from %i to %i at %i percent: raised %s, unusual %s', (prior, current, pct, ...expected) => {
    expect([isSwing({ prior, current }, pct), isUnusual({ prior, current })]).toEqual(expected);
  });

  // Two weeks, of which the second has fewer clicks, then three days that Google has not reported.
  const rows = [...Array(7).fill([9, 9, 0, 10, 0]), ...Array(7).fill([9, 9, 0, 4, 0])];
  const history = {
    days: { from: '2027-03-01', counts: Uint16Array.from([...rows.flat(), ...Array(15).fill(0)]) },
    settledDay: '2027-03-14',
    firstViewDay: '2027-03-01',
  };

  it('is found in the weeks that end on the settled day', () => {
    const swings = findSwings(history, 30);
    const range = { from: '2027-03-08', to: '2027-03-14' };
    expect(swings).toEqual([{ metric: 'websiteClicks', prior: 70, current: 28, range }]);
    expect(describeSwing(swings[0], 'Mill Street')).toEqual({
      title: 'Website clicks down 60%',
      body: 'Mill Street: 28 in 7 days, against 70 the week before.',
    });
  });

  it('needs two weeks of real history', () => {
    expect(findSwings({ ...history, firstViewDay: '2027-03-02' }, 30)).toEqual([]);
  });
});
