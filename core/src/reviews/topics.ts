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
      'wait(?:s|ed|ing)?|slow|(?:hours?|minutes|was|were|ran|running|arrived|up) late|delay(?:s|ed)?|queue|took (?:forever|ages|too long|over an hour|hours|weeks)|never (?:showed|turned) up|behind schedule',
    ),
  },
  price: {
    about: anyOf('prices?|priced|pricing|costs?|bill|value|quote|fees?'),
    good: anyOf(
      "affordable|(?<=(?:not|n't) )cheap|inexpensive|bargain|(?:fair|reasonable) (?:price|quote|rate)s?|(?:fairly|reasonably) priced",
    ),
    bad: anyOf(
      'expensive|overpriced|pricey|overcharg\\w+|rip.?off|hidden (?:fee|charge)s?|(?:charged|billed) (?:me |us )?(?:twice|extra|more)|kept charging|(?:more than|higher than|double|twice) (?:the )?(?:quoted?|estimate|price)',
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
      'rude(?:ly)?|unfriendly|unhelpful|unprofessional|dismissive|ignored|condescending|disrespectful|yelled|shouted|hung up on',
    ),
  },
  cleanliness: {
    about: anyOf('cleanliness|hygiene'),
    good: anyOf('clean(?:est)?|spotless|cleaned up|tidy|immaculate'),
    bad: anyOf(
      'dirty|filthy|unclean|messy|smelly|sticky|grimy|unhygienic|(?:cock)?roach(?:es)?|bed ?bugs|mou?ldy|hair in (?:my|the|our)|(?:needs?|do with|use) an? (?:\\w+ )?clean(?:ing)?',
    ),
  },
  quality: {
    about: anyOf(
      'quality|food|meal|coffee|pizza|drinks?|job|work|workmanship|repairs?|results?|haircut|cut|colou?r|products?',
    ),
    good: anyOf('delicious|tasty|fresh|thorough|flawless'),
    bad: anyOf(
      'bland|stale|soggy|burnt|undercooked|(?:was|were|arrived) cold|cold (?:food|fries|chips|burger|pizza)|sloppy|botched|broken|faulty|uneven|patchy|rushed|redone|(?:wrong|out of) order|order wrong',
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
  /(?:can|can't|cannot|could|couldn't) wait|(?:to be|in all) honest|worth (?:the wait|waiting)|waiting (?:room|area|staff|list)|wait ?staff|not (?:only|just)|quick to|slow[ -](?:cook|roast|drain|leak|punctur)\w*|sticky (?:toffee|rice|buns?|ribs|wings)|burnt (?:ends|butter)|dirty (?:chai|fries|martini|rice)|(?:my|our) (?:broken|faulty|dirty|filthy)|fast (?:food|wi-?fi)|(?:could not|couldn't) (?:be|have been) more|(?:can't|cannot) (?:beat|fault)/g;
const NEGATED =
  /(?:\b(?:no|not|never|without|hardly|barely|zero|far from|anything but|less than|(?:could|should)(?: have been| be) more)|n't)(?: \w+){0,3} $/;
/** What follows these, up to the next turn of the sentence, is not what the reviewer found here. */
const NOT_FOUND_HERE =
  /\b(?:wish|used to|expect(?:ed|ing)|(?:thought|worried|feared)(?: \w+){1,3} would|supposed to|unlike|(?:other|previous|last) (?:places?|shops?|garages?|compan(?:y|ies)|dentists?))\b(?:(?!\bbut\b)[^.!?,;\n])*/g;
const RESERVATION =
  /\b(?:but|(?:al)?though|however|only|except|apart from|downside|shame|unfortunately|a (?:bit|little|tad)|slightly|too)\b/i;
const LOSS =
  /\b(?:funeral|passed away|cremat(?:ion|ed)|euthan\w+|bereave\w+|(?:my|our) late (?:wife|husband|mother|father|mum|mom|dad)|put (?:\w+ ){0,3}(?:dog|cat|pet) (?:down|to sleep))\b/i;
const WARNING =
  /\b(?:never (?:again|going back|coming back)[.!]|stay away|(?:do not|don['’]t|would not|wouldn['’]t) recommend (?:them|this)|(?:terrible|awful|horrible|worst) (?:service|place|staff))/i;

/** Whether the writer marks something as the exception, as a pleased one does with a complaint. */
export const hasReservation = (text: string) => RESERVATION.test(text);

export const speaksOfLoss = (text: string) => LOSS.test(text);

export const warnsOthersOff = (text: string) => WARNING.test(text);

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
  const plain = text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(IDIOMS, ' ')
    .replace(NOT_FOUND_HERE, ' ');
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
