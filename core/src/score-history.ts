import { addDays, daysBetween, mondayOf, type Day } from './days';
import { sumRange, type MetricDays } from './metric-days';
import { RECENT_WEEKS, REFERENCE_WEEKS, scoreWeek, type Replies, type Week } from './score';

export const TREND_WEEKS = 12;
/** All the weeks that the trend's oldest point and its successors look back on. */
export const WEEKS_NEEDED = TREND_WEEKS + REFERENCE_WEEKS - 1;

/** A location's reviews, week by week from a Monday. */
interface ReviewWeeks {
  from: Day;
  weeks: readonly (Replies & { newReviews: number })[];
}

const NO_REVIEWS = { newReviews: 0, received: 0, answered: 0 };

/** The Monday of the newest week that is fully settled. */
export const lastSettledWeek = (settledDay: Day) => mondayOf(addDays(settledDay, -6));

/** A week that began before the first view is partly Google's padding, so it does not count. */
const firstFullWeek = (firstViewDay: Day) => mondayOf(addDays(firstViewDay, 6));

/** The Wednesday on which the fourth full week usually becomes settled. */
export const firstScoreDue = (firstViewDay: Day) =>
  addDays(firstFullWeek(firstViewDay), RECENT_WEEKS * 7 + 2);

/** A location's weekly scores, oldest first and at most twelve, ending on `lastSettledWeek`. */
export function scoreHistory(
  history: { days: MetricDays; settledDay: Day; firstViewDay: Day | null },
  reviews: ReviewWeeks,
) {
  if (!history.firstViewDay) return [];
  const last = lastSettledWeek(history.settledDay);
  const length = Math.min(
    WEEKS_NEEDED,
    daysBetween(firstFullWeek(history.firstViewDay), last) / 7 + 1,
  );
  const first = addDays(last, (1 - length) * 7);
  const offset = daysBetween(reviews.from, first) / 7;

  const weeks: Week[] = [];
  const scores = [];
  for (let index = 0; index < length; index++) {
    const from = addDays(first, index * 7);
    const totals = sumRange(history.days, { from, to: addDays(from, 6) });
    if (!totals) continue;
    const reviewed = reviews.weeks[offset + index] ?? NO_REVIEWS;
    weeks.push({ ...totals, newReviews: reviewed.newReviews });
    const score = index >= length - TREND_WEEKS && scoreWeek(weeks, reviewed);
    if (score) scores.push(score);
  }
  return scores;
}
