import type { Review, ReviewFilter, ReviewPage } from '@local-seo/core/api/reviews';
import { dayOf } from '@local-seo/core/days';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { toCsv, type Cell } from '../../platform/csv';
import type { Download } from '../../platform/feature';
import { listReviews } from './inbox';

const PART_SIZE = 1000;

/** As spreadsheets read a time. */
const utc = (instant: string | null | undefined) => instant?.slice(0, 19).replace('T', ' ');

const columns: Record<string, (review: Review) => Cell> = {
  Location: (review) => review.business.name,
  'Written (UTC)': (review) => utc(review.createdAt),
  Rating: (review) => review.rating,
  Reviewer: (review) => review.author,
  Review: (review) => review.text,
  Translation: (review) => review.translation,
  Reply: (review) => review.reply?.text,
  'Reply state': (review) => review.reply?.state ?? 'none',
  'Replied (UTC)': (review) => utc(review.reply?.at),
  'Removed (UTC)': (review) => utc(review.removedAt),
};

/** Streams a part at a time, so neither memory nor a transaction grows with the file. */
export async function exportReviews(
  deps: Deps,
  actor: Actor,
  filter: ReviewFilter,
): Promise<Download> {
  const rowsOf = ({ reviews }: ReviewPage) =>
    reviews.map((review) => Object.values(columns).map((cell) => cell(review)));
  // Read before the reply begins, so that a bad selection is still an error.
  let page = await listReviews(deps, actor, filter, PART_SIZE);

  const parts = new ReadableStream<string>({
    start: (file) => file.enqueue(toCsv([Object.keys(columns), ...rowsOf(page)])),
    async pull(file) {
      if (!page.next) return file.close();
      const { createdAt, id } = page.reviews.at(-1)!;
      page = await listReviews(deps, actor, { ...filter, after: [createdAt, id] }, PART_SIZE);
      file.enqueue(toCsv(rowsOf(page), { isFirstPart: false }));
    },
  });
  return {
    name: `reviews-${dayOf(deps.clock.now())}.csv`,
    content: parts.pipeThrough(new TextEncoderStream()),
  };
}
