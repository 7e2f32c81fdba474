import { endOf, fold, isUnspaced, wordsOf, type Span } from './words';

/** Parts of display names that a reply uses as plain words. */
const ORDINARY = new Set(
  `a all amber an and angel anna anonymous april are art ask at august autumn baker banks barber be
  bell best bill black bliss blue bob brown bush buddy business but by call can care carol chance
  chase cherry chip chuck clay cook crystal customer dad daisy dawn day de dear del den der di do
  don dot drew du early earnest el faith family feedback fine for ford frank free friend from
  glad gold good google grace grant gray great green guest guide guy hall happy have he hear heath
  hill holly honest hope house hunter in is it ivy jack joy june just key kind king la lane le
  lee lily little local long love low ma man many mark max may me mean miles mom more much my new
  nice no not of on one or our page park pat patience pearl penny person please price ray real
  reed review reviewer rich right river rob rock rose ruby sandy service sharp short sky small
  smart so son soon sorry spring star stone strong sue summer sunny sweet team thank thanks that
  the this time to true us user van very von wait ward was way we well west white will winter wise
  with wood you young your`.split(/\s+/),
);
const TITLES = new Set(['mr', 'mrs', 'ms', 'miss', 'dr', 'prof', 'jr', 'sr']);
/** Hebrew and Arabic join "to", "and" and "the" to the front of a name. */
const JOINED_PREFIX =
  /^[\u05d1\u05d4\u05d5\u05db\u05dc\u05de\u05e9\u0648\u0641\u0628\u0644\u0643]{1,2}$/;

/** The parts of a name that could identify someone. An initial cannot. */
function partsOf(name: string | null) {
  // A display name such as "SamO1987" starts with a first name.
  const firstName = /^\p{Lu}\p{Ll}{2,}(?=\p{Lu}|\d)/u.exec(name ?? '')?.[0] ?? '';
  const parts = wordsOf(`${name ?? ''} ${firstName}`).map(({ text }) => fold(text));
  return parts.flatMap((part) => {
    if (!isUnspaced(part))
      return part.length > 1 && !TITLES.has(part) && /\D/.test(part) ? part : [];
    // Family and given names are written as one, and either is used alone.
    return part.length === 3 || part.length === 4 ? [part, part.slice(0, 2), part.slice(-2)] : part;
  });
}

/** Every use of any part of the name, even as a plain word. */
export function nameWords(text: string, name: string | null): Span[] {
  const parts = partsOf(name);
  const runTogether = parts.filter(isUnspaced).sort((a, b) => b.length - a.length);
  const inRun = new RegExp(runTogether.join('|'), 'gu');
  const isPart = (word: string) =>
    parts.some(
      (part) =>
        word === part || (word.endsWith(part) && JOINED_PREFIX.test(word.slice(0, -part.length))),
    );
  return wordsOf(text).flatMap((word) => {
    if (isPart(fold(word.text))) return word;
    if (runTogether.length === 0 || !isUnspaced(word.text)) return [];
    return [...word.text.matchAll(inRun)].map((match) => ({
      text: match[0],
      start: word.start + match.index,
    }));
  });
}

/** Where the text names the person: "Thanks, Will", but not "we will". */
export function findName(text: string, name: string | null): Span[] {
  const joined: (Span & { parts: number })[] = [];
  for (const word of nameWords(text, name)) {
    const last = joined.at(-1);
    if (last && /^[ '’-]?$/.test(text.slice(endOf(last), word.start))) {
      last.text = text.slice(last.start, endOf(word));
      last.parts++;
    } else joined.push({ ...word, parts: 1 });
  }

  function readsAsName(span: Span) {
    if (!wordsOf(span.text).every((word) => ORDINARY.has(fold(word.text)))) return true;
    const before = text.slice(Math.max(0, span.start - 20), span.start);
    const standsAlone = /^ *(?:[,.!:;–—]|\n|$)/.test(text.slice(endOf(span), endOf(span) + 5));
    if (
      /\b(?:hi|hello|hey|dear|thanks|thank you|mrs?|ms|dr)[,.]? +$/i.test(before) &&
      standsAlone
    ) {
      return true;
    }
    const capitals = span.text.match(/\p{Lu}\p{Ll}/gu)?.length ?? 0;
    if (capitals !== 1) return capitals > 1;
    return standsAlone || !/(?:^|[.!?\n])\s*$/.test(before);
  }
  return joined.filter(readsAsName).map(({ text, start }) => ({ text, start }));
}
