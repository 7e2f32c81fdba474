import { fold, isUnspaced, wordsOf } from '@local-seo/core/reviews/words';
import { and, desc, sql, type SQL } from 'drizzle-orm';

import type { Tx } from '../../platform/database/database';
import { reviews } from './schema';

const MAX_WORD_LENGTH = 40;
const MIN_PREFIX_LENGTH = 3;
/** How many of the newest reviews are read before the word index is asked. */
const NEWEST = 2500;

/** Both engines get finished terms, so neither's parser, dictionary or locale has a say. */
const termsOf = (text: string) =>
  wordsOf(fold(text)).flatMap(({ text: word }) => {
    const letters = Array.from(word);
    if (!isUnspaced(word)) return letters.slice(0, MAX_WORD_LENGTH).join('');
    // Without spaces to go by, every pair of characters is a term.
    return letters.map((letter, index) => letter + (letters[index + 1] ?? ''));
  });

// The index holds these beside the words, so that it can narrow a search by itself.
const workspaceTerm = (workspaceId: string) => `'#${workspaceId.slice(0, 8)}'`;
const ratingTerm = (rating: number | null) => `'*${rating ?? 0}'`;

/** The value of `reviews.words`. */
export function searchWords(
  workspaceId: string,
  review: Pick<typeof reviews.$inferSelect, 'author' | 'text' | 'translation' | 'rating'>,
) {
  const terms = new Set(termsOf([review.author, review.text, review.translation].join(' ')));
  const words = [...terms].map((term) => `'${term}'`);
  return [workspaceTerm(workspaceId), ratingTerm(review.rating), ...words].join(' ');
}

interface Search {
  workspaceId: string;
  search: string;
  ratings: number[] | undefined;
}

/** Every word must begin a word of the review, so "wait" finds "waited". */
function matches({ workspaceId, search, ratings }: Search) {
  const words = [...new Set(termsOf(search))].map((term) =>
    term.length >= MIN_PREFIX_LENGTH || (term.length === 1 && isUnspaced(term))
      ? `'${term}':*`
      : `'${term}'`,
  );
  if (words.length === 0) return sql`false`;
  const stars = ratings ? [`(${ratings.map(ratingTerm).join(' | ')})`] : [];
  return sql`words @@ ${[...words, workspaceTerm(workspaceId), ...stars].join(' & ')}::tsquery`;
}

export const newestFirst = [desc(reviews.createdAt), desc(reviews.id)];

/**
 * The ids of the newest matches. The index must fetch every match to sort them, which is slow for
 * a common word; but a common word fills the page from the newest reviews alone, and a narrow
 * filter leaves no others.
 */
export async function searchIds(tx: Tx, search: Search, where: SQL | undefined, limit: number) {
  const newest = tx
    .select({ id: reviews.id, createdAt: reviews.createdAt, words: reviews.words })
    .from(reviews)
    .where(where)
    .orderBy(...newestFirst)
    .limit(NEWEST);
  const { rows } = await tx.execute<{ read: number; ids: string[] | null }>(sql`
    select count(*)::int as read,
      (array_agg(id order by created_at desc, id desc) filter (where ${matches(search)}))[1:${limit}] as ids
    from ${newest} newest`);
  const ids = rows[0]!.ids ?? [];
  if (ids.length === limit || rows[0]!.read < NEWEST) return ids;

  const indexed = await tx.execute<{ id: string }>(sql`
    with matching as materialized (
      select id, created_at from searchable_reviews reviews where ${and(where, matches(search))}
    )
    select id from matching order by created_at desc, id desc limit ${limit}`);
  return indexed.rows.map(({ id }) => id);
}
