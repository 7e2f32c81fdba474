export const signals = ['discovery', 'engagement', 'conversion'] as const;
export type Signal = (typeof signals)[number];
export type SignalScores = Record<Signal, number>;

/** In percent. */
export const signalWeights: SignalScores = { discovery: 40, engagement: 30, conversion: 30 };

export const signalInputs = {
  discovery: ['searchViews', 'mapViews'],
  engagement: ['websiteClicks', 'newReviews', 'replyRate'],
  conversion: ['calls', 'directions', 'actionsPerView'],
} as const;
export type Input = (typeof signalInputs)[Signal][number];
export const inputs = signals.flatMap<Input>((signal) => signalInputs[signal]);

type Count = Exclude<Input, 'replyRate' | 'actionsPerView'>;
const isCount = (input: Input): input is Count =>
  input !== 'replyRate' && input !== 'actionsPerView';

/** Weeks that an input is averaged over, and that a location needs before it has a score. */
export const RECENT_WEEKS = 4;
export const REFERENCE_WEEKS = 26;
const LEAST_REFERENCE = 3;
const LEAST_REVIEWS = 5;
const UNJUDGED = 50;

/** One fully settled week. */
export type Week = Record<Count, number>;

/** The reviews of the reference weeks, and how many were answered by the last one's end. */
export interface Replies {
  received: number;
  answered: number;
}

/**
 * A weekly mean beside the strong weeks' level. For the reply rate they are the answered reviews
 * and all reviews. `score` is null where there is too little to judge.
 */
export interface InputScore {
  value: number;
  reference: number;
  score: number | null;
}

export type InputScores = Record<Input, InputScore>;

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
const mean = (values: readonly number[]) => sum(values) / values.length;

/** Rounds halves up, also those that floating point leaves a hair short. */
const round = (value: number) => Math.round(value + 1e-9);

export const bySignal = <T>(valueOf: (signal: Signal) => T): Record<Signal, T> => ({
  discovery: valueOf('discovery'),
  engagement: valueOf('engagement'),
  conversion: valueOf('conversion'),
});

export const totalOf = (scores: SignalScores) =>
  Math.round(sum(signals.map((signal) => signalWeights[signal] * scores[signal])) / 100);

/** A group's signals are the rounded means over its scored locations. */
export const meanSignals = (locations: readonly SignalScores[]) =>
  bySignal((signal) => round(mean(locations.map((scores) => scores[signal]))));

function againstStrongWeeks(weekly: number[], canJudge: (reference: number) => boolean) {
  const value = mean(weekly.slice(-RECENT_WEEKS));
  // The 90th percentile, by nearest rank.
  const reference = Float64Array.from(weekly).sort()[Math.ceil((weekly.length * 9) / 10) - 1]!;
  const score = canJudge(reference) ? Math.min(100, (100 * value) / reference) : null;
  return { value, reference, score };
}

function scoreInputs(weeks: readonly Week[], { received, answered }: Replies) {
  const count = (input: Count) =>
    againstStrongWeeks(
      weeks.map((week) => week[input]),
      (reference) => reference >= LEAST_REFERENCE,
    );
  const calls = count('calls');
  const directions = count('directions');
  const perView = weeks.map((week) => {
    const views = week.searchViews + week.mapViews;
    return views === 0 ? 0 : (week.calls + week.directions) / views;
  });
  return {
    searchViews: count('searchViews'),
    mapViews: count('mapViews'),
    websiteClicks: count('websiteClicks'),
    newReviews: count('newReviews'),
    replyRate: {
      value: answered,
      reference: received,
      score: received < LEAST_REVIEWS ? null : (100 * answered) / received,
    },
    calls,
    directions,
    actionsPerView: againstStrongWeeks(
      perView,
      (reference) => reference > 0 && (calls.score !== null || directions.score !== null),
    ),
  } satisfies InputScores;
}

function scoreSignal(own: readonly Input[], scored: InputScores) {
  const judged = own.flatMap((input) => scored[input].score ?? []);
  if (judged.length > 0) return round(mean(judged));
  return own.filter(isCount).every((input) => scored[input].value === 0) ? 0 : UNJUDGED;
}

/** The score of the last of `weeks`, which run oldest first. Null while there are too few. */
export function scoreWeek(weeks: readonly Week[], replies: Replies) {
  if (weeks.length < RECENT_WEEKS) return null;
  const scored: InputScores = scoreInputs(weeks.slice(-REFERENCE_WEEKS), replies);
  return {
    inputs: scored,
    signals: bySignal((signal) => scoreSignal(signalInputs[signal], scored)),
  };
}

export type GroupInputs = Record<Input, InputScore & { judged: number }>;

/** A group's inputs, over the locations where each was judged: counts add up, scores are means. */
export function combineInputs(locations: readonly InputScores[]) {
  function combine(input: Input) {
    const all = locations.map((scored) => scored[input]);
    const judged = all.filter(({ score }) => score !== null);
    const used = judged.length > 0 ? judged : all;
    const together = input === 'actionsPerView' ? mean : sum;
    return {
      value: together(used.map(({ value }) => value)),
      reference: together(used.map(({ reference }) => reference)),
      score: judged.length > 0 ? mean(judged.map(({ score }) => score!)) : null,
      judged: judged.length,
    };
  }
  return Object.fromEntries(inputs.map((input) => [input, combine(input)])) as GroupInputs;
}
