import { fold, wordsOf } from '../business-details/words';
import type { Profile } from '../profile';

const fillers = new Set('the and of inc llc llp ltd limited co company corp plc pty'.split(' '));

/** What people also type when they do not know the business. */
const commonWords = new Set(
  `best top cheap affordable quality local city town downtown central family emergency mobile
  north south east west new auto home service services shop store center centre clinic group
  care repair near me`.split(/\s+/),
);

const STEM = 4;

const words = (text: string) => wordsOf(fold(text)).filter((word) => !fillers.has(word));

/** "Tin Kettle Coffee Salem" is known as "tin kettle", and "Salem Dental" only by all of it. */
function brandOf({ title, address, categories }: Profile) {
  const town = words(address?.town ?? '');
  const trades = categories.flatMap(({ name }) => words(name)).map((word) => word.slice(0, STEM));
  const isOwn = (word: string) =>
    !commonWords.has(word) && !town.includes(word) && !trades.includes(word.slice(0, STEM));

  const name = words(title.split(/\s[-–—|]\s|[,(:]/)[0] || title);
  const first = name.findIndex(isOwn);
  if (first < 0) return name.join('');
  const isPair = first === 0 && name.length > 1 && isOwn(name[1]!);
  return name.slice(0, isPair ? 2 : first + 1).join('');
}

/** Tells whether a search names the business, whatever its case, accents and spacing. */
export function brandMatcher(profile: Profile) {
  const brand = brandOf(profile);
  const isUnspaced = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u.test(brand);
  return (term: string) => {
    const typed = words(term);
    if (isUnspaced) return typed.join('').includes(brand);
    return typed.some((_, start) => {
      let run = '';
      return typed.slice(start).some((word) => {
        run += word;
        return run === brand || run === `${brand}s` || `${run}s` === brand;
      });
    });
  };
}
