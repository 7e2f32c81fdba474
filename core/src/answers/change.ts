import type { Change } from '../api/answers';
import type { LocationSums } from '../figures';
import type { Metric } from '../metrics';

const NAMED_LOCATIONS = 5;

type Sides = Pick<Change, 'current' | 'previous' | 'change'>;

const sides = (current: number, previous: number): Sides => ({
  current,
  previous,
  change: current - previous,
});

/**
 * Values the change in views at the mean of the two rates, which favours neither period. The rate
 * takes the rest, so the two whole numbers sum exactly.
 */
function splitActions(actions: Sides, views: Sides): Change['parts'] {
  const rateOf = (side: 'current' | 'previous') =>
    views[side] > 0 ? actions[side] / views[side] : null;
  const [current, previous] = [rateOf('current'), rateOf('previous')];
  const meanRate = ((current ?? previous ?? 0) + (previous ?? current ?? 0)) / 2;
  // Rounding the size keeps a rise and an equal fall symmetrical.
  const size = Math.round(Math.abs(views.change) * meanRate);
  const fromViews = views.change < 0 && size > 0 ? -size : size;
  return [
    { ...views, part: 'views', change: fromViews },
    {
      part: 'rate',
      change: actions.change - fromViews,
      current: current && current * 1000,
      previous: previous && previous * 1000,
    },
  ];
}

/** Accounts for the same change as the metric's card: that of the compared locations. */
export function explainChange(
  locations: readonly { id: string; title: string; sums: LocationSums }[],
  metric: Metric,
): Change | null {
  const compared = locations.flatMap(({ id, title, sums: { current, previous } }) =>
    current && previous ? { id, title, current, previous } : [],
  );
  if (compared.length === 0) return null;
  const sum = (side: 'current' | 'previous', one: Metric) =>
    compared.reduce((total, location) => total + location[side][one], 0);
  const wholeOf = (one: Metric) => sides(sum('current', one), sum('previous', one));
  const whole = wholeOf(metric);

  const named = compared
    .map(({ id, title, current, previous }) => ({
      id,
      title,
      ...sides(current[metric], previous[metric]),
    }))
    .filter(({ change }) => change !== 0)
    .sort((a, b) => Math.abs(b.change) - Math.abs(a.change) || a.id.localeCompare(b.id))
    .slice(0, NAMED_LOCATIONS);
  const others = {
    count: compared.length - named.length,
    change: named.reduce((rest, { change }) => rest - change, whole.change),
  };

  const surfaces = ['searchViews', 'mapViews'] as const;
  let parts: Change['parts'] = [];
  if (metric === 'views') parts = surfaces.map((part) => ({ part, ...wholeOf(part) }));
  else if (!surfaces.some((surface) => surface === metric))
    parts = splitActions(whole, wholeOf('views'));
  return { ...whole, locations: named, others, parts };
}
