import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from './days';
import { combineInputs, meanSignals, scoreWeek, totalOf } from './score';
import { firstScoreDue, scoreHistory } from './score-history';
import { explainSignal } from './score-wording';

const usual = {
  searchViews: 200,
  mapViews: 100,
  websiteClicks: 40,
  newReviews: 0,
  calls: 50,
  directions: 10,
};
const weeks = (length, changes = {}) => Array.from({ length }, () => ({ ...usual, ...changes }));
const noReplies = { received: 0, answered: 0 };
const quiet = { websiteClicks: 0, calls: 0, directions: 0 };

describe('a week’s score', () => {
  it.each([
    ['steady weeks', weeks(26), noReplies, [100, 100, 100]],
    ['four weeks are enough', weeks(4), noReplies, [100, 100, 100]],
    // Calls 62, directions 100, actions per view 41/60.
    ['fewer calls', [...weeks(22), ...weeks(4, { calls: 31 })], noReplies, [100, 100, 77]],
    ['two freak weeks', [...weeks(2, { mapViews: 900 }), ...weeks(24)], noReplies, [100, 100, 100]],
    [
      'three strong weeks',
      [...weeks(3, { mapViews: 200 }), ...weeks(23)],
      noReplies,
      [75, 100, 100],
    ],
    [
      'older than 26 weeks',
      [...weeks(9, { mapViews: 900 }), ...weeks(26)],
      noReplies,
      [100, 100, 100],
    ],
    ['four reviews are too few', weeks(8), { received: 4, answered: 0 }, [100, 100, 100]],
    ['five reviews count', weeks(8), { received: 5, answered: 1 }, [100, 60, 100]],
    [
      'too little to judge',
      weeks(8, { ...quiet, websiteClicks: 2, calls: 2 }),
      noReplies,
      [100, 50, 50],
    ],
    ['nothing at all', weeks(8, quiet), noReplies, [100, 0, 0]],
  ])('%s', (_, history, replies, expected) => {
    expect(Object.values(scoreWeek(history, replies).signals)).toEqual(expected);
  });

  it('needs four weeks', () => expect(scoreWeek(weeks(3), noReplies)).toBeNull());

  it.each([
    [[80, 70, 60], 71],
    [[100, 0, 0], 40],
    [[0, 4, 1], 2],
  ])('weighs %j as %i', ([discovery, engagement, conversion], total) => {
    expect(totalOf({ discovery, engagement, conversion })).toBe(total);
  });

  it('explains the weakest input in numbers', () => {
    const { inputs } = scoreWeek([...weeks(22), ...weeks(4, { calls: 31 })], {
      received: 9,
      answered: 3,
    });
    expect(
      ['discovery', 'engagement', 'conversion'].map(
        (s) => explainSignal(s, combineInputs([inputs])).text,
      ),
    ).toEqual([
      'Every input is at the level of your strong weeks.',
      'You answered 3 of 9 reviews in the last 26 weeks.',
      'Calls average 31 a week; your strong weeks reach 50.',
    ]);
  });

  it('combines a group over the locations where each input was judged', () => {
    const group = [
      [...weeks(22), ...weeks(4, { calls: 25 })],
      weeks(4),
      weeks(4, { calls: 1 }),
    ].map((history) => scoreWeek(history, noReplies));
    const { calls } = combineInputs(group.map(({ inputs }) => inputs));
    expect(calls).toEqual({ value: 75, reference: 100, score: 75, judged: 2 });
    expect(meanSignals(group.map(({ signals }) => signals)).conversion).toBe(90);
  });
});

/** The formula, written out a second time and as plainly as possible. */
function byTheBook(history, { received, answered }) {
  const average = (values) => values.reduce((a, b) => a + b) / values.length;
  const input = (valueOf, least) => {
    const values = history.slice(-26).map(valueOf);
    const reference = [...values]
      .sort((a, b) => a - b)
      .find((_, index) => (index + 1) * 10 >= values.length * 9);
    return reference < least ? [] : [Math.min(100, (100 * average(values.slice(-4))) / reference)];
  };
  const counts = (names) => names.flatMap((name) => input((week) => week[name], 3));
  const signal = (names, more) => {
    const judged = [...counts(names), ...more];
    if (judged.length > 0) return average(judged);
    return history.slice(-4).some((week) => names.some((name) => week[name] > 0)) ? 50 : 0;
  };
  const perView = (w) =>
    w.searchViews + w.mapViews ? (w.calls + w.directions) / (w.searchViews + w.mapViews) : 0;
  const actions = ['calls', 'directions'];
  return {
    discovery: signal(['searchViews', 'mapViews'], []),
    engagement: signal(
      ['websiteClicks', 'newReviews'],
      received < 5 ? [] : [(100 * answered) / received],
    ),
    conversion: signal(actions, counts(actions).length > 0 ? input(perView, Number.MIN_VALUE) : []),
  };
}

it('keeps every score a whole number within 0–100, and equal to its formula', () => {
  const histories = fc.constantFrom(0, 2, 4, 60, 1e7).chain((max) => {
    const count = fc.oneof(fc.constant(0), fc.nat(max));
    const week = fc.record(Object.fromEntries(Object.keys(usual).map((name) => [name, count])));
    return fc.array(week, { minLength: 4, maxLength: 40, size: 'max' });
  });
  fc.assert(
    fc.property(histories, fc.nat(8), fc.nat(8), (history, answered, unanswered) => {
      const replies = { received: answered + unanswered, answered };
      const { signals } = scoreWeek(history, replies);
      const { discovery, engagement, conversion } = signals;
      const exact = {
        ...byTheBook(history, replies),
        total: 0.4 * discovery + 0.3 * engagement + 0.3 * conversion,
      };
      for (const [name, score] of Object.entries({ ...signals, total: totalOf(signals) })) {
        expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true);
        expect(score).toBe(Math.round(Number(exact[name].toFixed(9))));
      }
    }),
    { seed: 5, numRuns: 1000 },
  );
});

describe('a location’s history', () => {
  const MONDAY = '2026-01-05';
  const days = { from: MONDAY, counts: new Uint16Array(400 * 5).fill(10) };
  const history = (first, settled, reviews = []) =>
    scoreHistory(
      { days, firstViewDay: addDays(MONDAY, first), settledDay: addDays(MONDAY, settled) },
      { from: addDays(MONDAY, -7), weeks: reviews },
    );

  it.each([
    ['two weeks', 0, 13, 0],
    ['the fourth Sunday is not settled', 0, 26, 0],
    ['the fourth Sunday is settled', 0, 27, 1],
    ['the first week began before the first view', 1, 33, 0],
    ['a week later', 1, 34, 1],
    ['a first view that is not settled yet', 30, 27, 0],
    ['a year', 0, 364, 12],
  ])('counts whole settled weeks: %s', (_, first, settled, scores) => {
    expect(history(first, settled)).toHaveLength(scores);
  });

  it('says when the first score is due', () => {
    expect([0, 1].map((n) => firstScoreDue(addDays(MONDAY, n)))).toEqual([
      '2026-02-04',
      '2026-02-11',
    ]);
  });

  it('lines reviews up with their weeks', () => {
    const reviewed = Array.from({ length: 7 }, (_, n) => ({
      newReviews: n,
      received: 10,
      answered: n,
    }));
    const inputs = history(0, 34, reviewed).map((score) => score.inputs);
    expect(inputs.map(({ newReviews, replyRate }) => [newReviews.value, replyRate.score])).toEqual([
      [2.5, 40],
      [3.5, 50],
    ]);
  });
});
