import { closest, type Finding, fold, spellings, wordsOf } from './words';

const shortForms = spellings(`and n, st saint street, dr doctor, mt mount, ft fort,
  center centre ctr, bros brothers, assoc associates assocs association, services svcs,
  service svc, intl international, rd road, ave avenue, mgmt management, dept department,
  mfg manufacturing, natl national, univ university, hosp hospital, ins insurance, grp group,
  1 one, 2 two, 3 three, 4 four, 5 five, 6 six, 7 seven, 8 eight, 9 nine, 10 ten`);

const legalForms = spellings(`inc incorporated, llc, llp, lp, pllc, pc, pa, plc, ltd limited ltee,
  pty proprietary, co company, corp corporation, cic, and, the`);

function nameKey(name: string) {
  const words = wordsOf(fold(name).replace(/\bp\/l\b/, 'pty ltd')).map(
    (word) => shortForms.get(word) ?? word,
  );
  while (words.length > 1 && legalForms.has(words.at(-1) ?? '')) words.pop();
  if (words.length > 1 && words[0] === 'the') words.shift();
  return words.join('');
}

/** Case, spacing, punctuation, "The" and a legal form such as "LLC" make no difference. */
export const sameName = (one: string, other: string) => nameKey(one) === nameKey(other);

/** Looks among whole names, such as headings: a longer name that holds this one is another name. */
export function findName(candidates: string[], name: string): Finding | null {
  const key = nameKey(name);
  return closest(candidates, name, (candidate) => nameKey(candidate) === key);
}
