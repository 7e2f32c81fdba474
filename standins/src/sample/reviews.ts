import type { Review } from '../google/types';
import type { Branch } from './metrics';
import { DAY_MS, dayNumber, random } from './random';
import type { Random } from './random';
import * as phrases from './review-phrases';
import type { Trade } from './trades';

const HOUR_MS = 3_600_000;

export interface Reviewing {
  /** The day number from which the branch has reviews. */
  since: number;
  perDay: number;
  /** Adds a poor review, slow to be answered, once in so many days. */
  poorEvery?: number;
}

function translated(dice: Random, pleased: boolean) {
  const [original, english] = dice.pick(
    pleased ? phrases.translatedPraise : phrases.translatedComplaints,
  );
  return dice.chance(0.5)
    ? `(Translated by Google) ${english}\n\n(Original)\n${original}`
    : `${original}\n\n(Translated by Google)\n${english}`;
}

function commentFor(dice: Random, rating: number, trade: Trade) {
  if (dice.chance(rating > 2 ? 0.22 : 0.05)) return null;
  if (dice.chance(0.05)) return translated(dice, rating > 3);
  const sometimes = (chance: number, lines: string[]) =>
    dice.chance(chance) ? dice.pick(lines) : '';
  const [first, second, ending] =
    rating === 5
      ? [trade.praise, phrases.praise, phrases.happyEndings]
      : rating === 4
        ? [trade.praise, phrases.praise, ['A little pricey, though.', 'The wait was a bit long.']]
        : rating === 3
          ? [trade.praise, ['It was fine otherwise.'], phrases.complaints]
          : [trade.complaints, phrases.complaints, phrases.unhappyEndings];
  const lines = dice.chance(0.7) ? [dice.pick(first), sometimes(0.6, second)] : [dice.pick(second)];
  return [...lines, sometimes(rating === 3 ? 1 : 0.4, ending)].filter(Boolean).join(' ');
}

const nameOf = (dice: Random) => {
  const last = dice.pick(phrases.lastNames);
  return `${dice.pick(phrases.firstNames)} ${dice.chance(0.3) ? `${last[0]}.` : last}`;
};

export function sampleReviews({ seed, trade }: Branch, { since, perDay, poorEvery }: Reviewing) {
  const character = random(seed, 6);
  const displeasure = character.between(0.04, poorEvery ? 0.05 : 0.24);
  const diligence = character.between(poorEvery ? 0.75 : 0.3, 0.95);

  function review(day: number, dice: Random, poor: boolean): Review {
    const rating = dice.pick(
      poor ? [1, 2] : dice.chance(displeasure) ? [1, 1, 2, 3, 3] : [4, 5, 5, 5],
    );
    const written = day * DAY_MS + dice.whole(0, DAY_MS - 1);
    const createTime = new Date(written).toISOString();
    const hoursToReply = poor ? dice.whole(500, 600) : dice.whole(2, 120);
    return {
      id: `sample-${seed.toString(36)}-${day.toString(36)}`,
      rating,
      reviewer: dice.chance(0.04) ? null : nameOf(dice),
      comment: commentFor(dice, rating, trade),
      createTime,
      updateTime: createTime,
      reply: dice.chance(diligence)
        ? {
            comment: dice.pick(rating > 3 ? phrases.thanks : phrases.apologies),
            updateTime: new Date(written + hoursToReply * HOUR_MS).toISOString(),
            state: 'APPROVED',
          }
        : null,
    };
  }

  return (today: string) => {
    const reviews: Review[] = [];
    for (let day = dayNumber(today); day >= since; day--) {
      const dice = random(seed, 7, day);
      const poor = poorEvery !== undefined && (day + seed) % poorEvery === 0;
      if (poor || dice.chance(perDay)) reviews.push(review(day, dice, poor));
    }
    return reviews;
  };
}
