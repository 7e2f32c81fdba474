const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

/** The items that hold every typed word, whatever the case, accents and order. */
export function searchItems<T>(
  items: readonly T[],
  typed: string,
  textsOf: (item: T) => (string | null)[],
) {
  const words = fold(typed).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = fold(textsOf(item).join(' '));
    return words.every((word) => text.includes(word));
  });
}
