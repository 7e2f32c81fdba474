/** A detail as a page shows it, and whether it is the one that was looked for. */
export interface Finding {
  value: string;
  same: boolean;
}

/** Reads `'st street saint, rd road'` as a map from each spelling to the first of its group. */
export const spellings = (groups: string) =>
  new Map(
    groups.split(',').flatMap((group) => {
      const [first = '', ...others] = group.trim().split(/\s+/);
      return [first, ...others].map((word) => [word, first] as const);
    }),
  );

/** Lower case, without accents, apostrophes, or the dots of initials such as `N.W.` */
export const fold = (text: string) =>
  text
    .replace(/[®™©]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}|['’‘`]|\p{Cf}/gu, '')
    .toLowerCase()
    .replace(/(?<=\b\p{L})\.(?=\p{L}\b)/gu, '')
    .replace(/&amp;|&| \+ /g, ' and ')
    .replaceAll('+', ' plus ');

export const wordsOf = (folded: string) => folded.match(/\p{L}+|\d+/gu) ?? [];

/** The candidate that is the same, else the one that shares most of the wanted words. */
export function closest(
  candidates: string[],
  wanted: string,
  isSame: (candidate: string) => boolean,
): Finding | null {
  const same = candidates.find(isSame);
  if (same !== undefined) return { value: same, same: true };
  const wantedWords = new Set(wordsOf(fold(wanted)));
  let best: { value: string; likeness: number } | null = null;
  for (const value of candidates) {
    const words = new Set(wordsOf(fold(value)));
    const shared = [...words].filter((word) => wantedWords.has(word)).length;
    const likeness = shared / (words.size + wantedWords.size - shared);
    if (!best || likeness > best.likeness) best = { value, likeness };
  }
  return best && { value: best.value.slice(0, 300), same: false };
}
