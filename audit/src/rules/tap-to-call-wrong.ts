import { dialledBy } from '../local/contact';
import type { Rule } from '../rule';

const wholeNumber = /[+(]{0,2}\d(?:[ ().\u00a0\u2010-\u2015-]{0,3}\d){8,14}/;

export const tapToCallWrong: Rule = {
  id: 'tap-to-call-wrong',
  type: 'other',
  severity: 'high',
  title: 'Tap-to-call link dials another number than it shows',
  why: 'Customers who tap it reach someone else, or nobody. It is often the theme’s sample number.',
  fix: 'Change the link’s address to “tel:” and the number shown.',
  checkPage: ({ links }) =>
    links.flatMap(({ url, href, text }) => {
      const dialled = dialledBy(url);
      const shown = dialled === null ? undefined : wholeNumber.exec(text)?.[0];
      // Letters may spell a number, as in 1-800-FLOWERS.
      if (!shown || /[a-z]{3}/i.test(dialled ?? '')) return [];
      const digits = (dialled ?? '').replace(/\D/g, '');
      const agrees =
        digits.length >= 6 &&
        (digits.includes(shown.replace(/\D/g, '').slice(-6)) ||
          text.replace(/\D/g, '').includes(digits.slice(-6)));
      return agrees ? [] : { element: href, current: href, detail: `It shows ${shown}.` };
    }),
};
