/** A percentage to one decimal, or the reason why there is none. */
export type Delta = number | 'new' | 'noChange' | 'noData';

/** `null` stands for a period that was never fetched, which is not the same as zero. */
export function deltaOf(current: number | null, previous: number | null): Delta {
  if (current === null || previous === null) return 'noData';
  if (current === previous) return 'noChange';
  if (previous === 0) return 'new';
  // Rounding the size keeps a rise and an equal fall symmetrical.
  const size = Math.round((Math.abs(current - previous) / previous) * 1000) / 10;
  return current < previous && size > 0 ? -size : size;
}

const percent = new Intl.NumberFormat('en-US');
const wording = { new: 'new', noChange: 'no change', noData: 'no data' };

export function formatDelta(delta: Delta): string {
  if (typeof delta !== 'number') return wording[delta];
  if (delta === 0) return '0%';
  return `${delta > 0 ? '+' : '−'}${percent.format(Math.abs(delta))}%`;
}
