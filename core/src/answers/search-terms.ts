import type { Term } from '../api/answers';

/** For one location and month. Google lists the largest first. */
export const MAX_TERMS = 500;

/** With `isThreshold`, the true count is lower than `value`. */
export type StoredTerm = [term: string, value: number, isThreshold: boolean, isBrand: boolean];

/** Months are `YYYY-MM`. */
export function addMonths(month: string, months: number) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + months);
  return date.toISOString().slice(0, 7);
}

interface Tally extends Omit<Term, 'change'> {
  /** The change lies between these. Null until a location with both months lists the term. */
  bounds: { least: number; most: number } | null;
}

/** The least and the most that a term's count can be in one location's month. */
function countsIn(terms: StoredTerm[]) {
  const listed = new Map(terms.map((stored) => [stored[0], stored]));
  // A list that we cut short may have left out anything up to its smallest entry.
  const unlisted = terms.length < MAX_TERMS ? 0 : Math.min(...terms.map(([, value]) => value));
  return (term: string) => {
    const stored = listed.get(term);
    if (!stored) return { least: 0, most: unlisted };
    const [, value, isThreshold] = stored;
    return isThreshold ? { least: 0, most: value - 1 } : { least: value, most: value };
  };
}

function changeWithin(bounds: Tally['bounds']): Term['change'] {
  if (!bounds) return null;
  const { least, most } = bounds;
  if (least === most) return { value: least, isExact: true };
  if (least <= 0 && most >= 0) return null;
  return { value: least > 0 ? least : most, isExact: false };
}

/** Every term of the locations' month, largest first, then those that only the month before had. */
export function combineTerms(
  locations: readonly { current: StoredTerm[]; previous?: StoredTerm[] }[],
): Term[] {
  const tallies = new Map<string, Tally>();
  function tallyOf([term, , , isBrand]: StoredTerm) {
    const tally = tallies.get(term) ?? { term, isBrand, count: null, below: null, bounds: null };
    tallies.set(term, tally);
    tally.isBrand ||= isBrand;
    return tally;
  }

  for (const { current, previous } of locations) {
    for (const stored of current) {
      const [, value, isThreshold] = stored;
      const tally = tallyOf(stored);
      if (isThreshold) {
        const { threshold = 0, locations: count = 0 } = tally.below ?? {};
        tally.below = { threshold: Math.max(threshold, value), locations: count + 1 };
      } else tally.count = (tally.count ?? 0) + value;
    }
    if (!previous) continue;
    const [now, then] = [countsIn(current), countsIn(previous)];
    for (const tally of new Set([...current, ...previous].map(tallyOf))) {
      const [is, was] = [now(tally.term), then(tally.term)];
      tally.bounds ??= { least: 0, most: 0 };
      tally.bounds.least += is.least - was.most;
      tally.bounds.most += is.most - was.least;
    }
  }

  return Array.from(tallies.values(), ({ bounds, ...term }) => ({
    ...term,
    change: changeWithin(bounds),
  })).sort(
    (a, b) =>
      (b.count ?? 0) - (a.count ?? 0) ||
      (b.below?.locations ?? 0) - (a.below?.locations ?? 0) ||
      (a.term < b.term ? -1 : 1),
  );
}
