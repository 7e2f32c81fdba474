import { metricLabels } from './metrics';
import { signalInputs, type Input, type InputScore, type GroupInputs, type Signal } from './score';

export const signalLabels: Record<Signal, string> = {
  discovery: 'Discovery',
  engagement: 'Engagement',
  conversion: 'Conversion',
};

export const inputLabels: Record<Input, string> = {
  ...metricLabels,
  newReviews: 'New reviews',
  replyRate: 'Reply rate',
  actionsPerView: 'Actions per view',
};

const amount = (value: number) =>
  value.toLocaleString('en-US', { maximumFractionDigits: value < 10 ? 1 : 0 });

/** An input's figures in a few words, for a row beneath its name. */
export function summariseInput(input: Input, { value, reference }: InputScore) {
  if (value === 0 && reference === 0) return 'None counted';
  if (input === 'replyRate') return `${amount(value)} of ${amount(reference)} answered`;
  return input === 'actionsPerView'
    ? `${amount(value * 100)} per 100 views, strong weeks ${amount(reference * 100)}`
    : `${amount(value)} a week, strong weeks ${amount(reference)}`;
}

function explainInput(input: Input, { value, reference }: InputScore) {
  if (input === 'replyRate') {
    return `You answered ${amount(value)} of ${amount(reference)} reviews in the last 26 weeks.`;
  }
  return input === 'actionsPerView'
    ? `Every 100 views bring ${amount(value * 100)} calls and direction requests; your strong weeks reach ${amount(reference * 100)}.`
    : `${inputLabels[input]} average ${amount(value)} a week; your strong weeks reach ${amount(reference)}.`;
}

/** A signal's weakest input, in numbers. Without one to judge, its first input is the one to build. */
export function explainSignal(signal: Signal, scored: GroupInputs) {
  const own: readonly Input[] = signalInputs[signal];
  // In a group, an input weighs as much as the locations that it was judged at.
  const shortfall = (input: Input) => (100 - scored[input].score!) * scored[input].judged;
  const [weakest] = own
    .filter((input) => scored[input].score !== null)
    .sort((a, b) => shortfall(b) - shortfall(a));
  if (weakest) {
    const isAtBest = scored[weakest].score === 100;
    const text = isAtBest
      ? 'Every input is at the level of your strong weeks.'
      : explainInput(weakest, scored[weakest]);
    return { input: weakest, isAtBest, text };
  }
  const isSilent = own.every((input) => input === 'replyRate' || scored[input].value === 0);
  const text = isSilent
    ? 'There was no activity in the last four weeks.'
    : 'There is too little activity to judge, so this counts as 50.';
  return { input: own[0]!, isAtBest: false, text };
}
