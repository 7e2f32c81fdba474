const topics = ['waiting', 'price', 'staff', 'cleanliness', 'quality'] as const;
export type Topic = (typeof topics)[number];

const anyOf = (words: string) => new RegExp(`\\b(?:${words})\\b`);

/** `about` only names the topic; `good` and `bad` also say how it went. */
const vocabulary: Record<Topic, Record<'about' | 'good' | 'bad', RegExp>> = {
  waiting: {
    about: anyOf('turnaround|speed'),
    good: anyOf(
      'quick(?:ly)?|fast|prompt(?:ly)?|on time|punctual|right away|short wait|within the hour|came early|same.day',
    ),
    bad: anyOf(
      'wait(?:s|ed|ing)?|slow|(?:hours?|minutes|was|were|ran|running|arrived|up) late|delay(?:s|ed)?|queue|took (?:forever|ages|too long|over an hour)|behind schedule',
    ),
  },
  price: {
    about: anyOf('prices?|priced|pricing|costs?|bill|value|quote|fees?'),
    good: anyOf(
      'affordable|inexpensive|bargain|(?:fair|reasonable) (?:price|quote|rate)s?|(?:fairly|reasonably) priced',
    ),
    bad: anyOf(
      'expensive|overpriced|pricey|overcharg\\w+|rip.?off|hidden (?:fee|charge)s?|charged (?:me |us )?(?:twice|extra|more)|kept charging|(?:more than|higher than|double|twice) (?:the )?(?:quoted?|estimate|price)',
    ),
  },
  staff: {
    about: anyOf(
      'staff|team|employees?|reception(?:ist)?|front desk|waiter|waitress|server|barista|stylist|trainers?|mechanics?|technician|manager|crew|service',
    ),
    good: anyOf(
      'friendly|welcoming|helpful|polite|courteous|attentive|caring|gentle|patiently|so patient|listened|honest|professional|knowledgeable|kind(?! of)|warm welcome',
    ),
    bad: anyOf(
      'rude(?:ly)?|unfriendly|unhelpful|unprofessional|dismissive|ignored|condescending|disrespectful',
    ),
  },
  cleanliness: {
    about: anyOf('cleanliness|hygiene'),
    good: anyOf('clean|spotless|cleaned up|tidy|immaculate'),
    bad: anyOf(
      'dirty|filthy|unclean|messy|smelly|sticky|grimy|unhygienic|(?:needs?|do with|use) an? (?:\\w+ )?clean(?:ing)?',
    ),
  },
  quality: {
    about: anyOf(
      'quality|food|meal|coffee|pizza|drinks?|job|work|workmanship|repairs?|results?|haircut|cut|colou?r|products?',
    ),
    good: anyOf('delicious|tasty|fresh|thorough|flawless'),
    bad: anyOf(
      'bland|stale|soggy|burnt|undercooked|(?:was|were|arrived) cold|sloppy|botched|broken|faulty|uneven|patchy|rushed|redone|(?:wrong|out of) order|order wrong',
    ),
  },
};
const general = {
  good: anyOf(
    'good|great|excellent|amazing|wonderful|lovely|fantastic|perfect|best|nice|superb|loved?|cares?',
  ),
  bad: anyOf('bad|poor|terrible|awful|horrible|worst|disappointing|disappointed|mediocre'),
};
const IDIOMS =
  /(?:can|can't|cannot|could|couldn't) wait|(?:to be|in all) honest|worth the wait|waiting (?:room|area)|wait ?staff|fast (?:food|wi-?fi)|(?:could not|couldn't) (?:be|have been) more|(?:can't|cannot) (?:beat|fault)/g;
const NEGATED = /(?:\b(?:no|not|never|without|hardly|barely|zero)|n't)(?: \w+){0,3} $/;

/** 1 for praise, -1 for a complaint, 0 when the clause holds neither. */
function leaning(clause: string, words: { good: RegExp; bad: RegExp }) {
  const [good, bad] = [words.good.exec(clause), words.bad.exec(clause)];
  // "Short wait" and "needs a clean" hold a word of the other list, so the first match decides.
  const first = good && (!bad || good.index < bad.index) ? good : bad;
  if (!first) return 0;
  return (first === good) === NEGATED.test(clause.slice(0, first.index)) ? -1 : 1;
}

/** What an English review praises and what it complains of, each in the order written. */
export function readTopics(text: string) {
  const scores = new Map<Topic, number>();
  const plain = text.toLowerCase().replaceAll('’', "'").replace(IDIOMS, ' ');
  for (const clause of plain.split(/[.!?,;\n]|\b(?:but|though|although|however|and)\b/)) {
    for (const topic of topics) {
      const words = vocabulary[topic];
      const score =
        leaning(clause, words) || (words.about.test(clause) ? leaning(clause, general) : 0);
      if (score !== 0) scores.set(topic, (scores.get(topic) ?? 0) + score);
    }
  }
  const those = (sign: number) =>
    [...scores].filter(([, score]) => Math.sign(score) === sign).map(([topic]) => topic);
  return { praised: those(1), faulted: those(-1) };
}
