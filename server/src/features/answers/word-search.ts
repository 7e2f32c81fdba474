import { fold } from '@local-seo/core/business-details/words';

/** Tells whether texts hold every typed word, whatever the case, accents and order. */
export function wordSearch(typed = '') {
  const words = fold(typed).split(/\s+/).filter(Boolean);
  return (...texts: (string | null)[]) => {
    if (words.length === 0) return true;
    const text = fold(texts.join(' '));
    return words.every((word) => text.includes(word));
  };
}
