import { addDays, daysBetween, mondayOf, type Day } from './days';
import { sumRange, type MetricDays } from './metric-days';
import { RECENT_WEEKS, REFERENCE_WEEKS, scoreWeek, type Week } from './score';

export const TREND_WEEKS = 12;
/** All the weeks that the trend's oldest point and its successors look back on. */
export const WEEKS_NEEDED = TREND_WEEKS + REFERENCE_WEEKS - 1;

/** How many reviews were written in one week and answered in another. Weeks are their Mondays. */
export interface ReviewWeek {
  week: Day;
  repliedWeek: Day | null;
  count: number;
}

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
  reviewWeeks: readonly ReviewWeek[],
) {
  if (!history.firstViewDay) return [];
  const last = lastSettledWeek(history.settledDay);
  const length = Math.min(
    WEEKS_NEEDED,
    daysBetween(firstFullWeek(history.firstViewDay), last) / 7 + 1,
  );
  const first = addDays(last, (1 - length) * 7);
  const indexOf = (week: Day) => daysBetween(first, week) / 7;
  const reviews = reviewWeeks.map(({ week, repliedWeek, count }) => ({
    written: indexOf(week),
    replied: repliedWeek === null ? Infinity : indexOf(repliedWeek),
    count,
  }));
  const countReviews = (matches: (review: (typeof reviews)[number]) => boolean) =>
    reviews.reduce((sum, review) => (matches(review) ? sum + review.count : sum), 0);

  const weeks: Week[] = [];
  const scores = [];
  for (let index = 0; index < length; index++) {
    const from = addDays(first, index * 7);
    const totals = sumRange(history.days, { from, to: addDays(from, 6) });
    if (!totals) continue;
    weeks.push({ ...totals, newReviews: countReviews(({ written }) => written === index) });
    if (index < length - TREND_WEEKS) continue;
    const isRecent = (written: number) =>
      written <= index && written >= Math.max(0, index - REFERENCE_WEEKS + 1);
    const score = scoreWeek(weeks, {
      reviews: countReviews(({ written }) => isRecent(written)),
      answered: countReviews(({ written, replied }) => isRecent(written) && replied <= index),
    });
    if (score) scores.push(score);
  }
  return scores;
}
