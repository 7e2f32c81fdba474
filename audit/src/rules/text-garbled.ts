import type { Rule } from '../rule';

/** UTF-8 that was read as windows-1252. */
const readAsLatin = /\p{Ll}Ã[¡-¼]|â€[™œ“”˜¦]/u;

export const textGarbled: Rule = {
  id: 'text-garbled',
  type: 'other',
  severity: 'low',
  title: 'Title or heading has garbled letters',
  why: 'Signs such as “Ã©” or “â€™” appear in place of accents and quotation marks, in search results too.',
  fix: 'Retype the text. If it is garbled everywhere, ask your host to serve pages as UTF-8.',
  checkPage({ title, description, headings }) {
    const current = [title, description, ...headings.map(({ text }) => text)].find(
      (text) => text && readAsLatin.test(text),
    );
    return !!current && { current };
  },
};
