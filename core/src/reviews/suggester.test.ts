import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import * as phrases from './phrases';
import { findConcerns } from './privacy';
import { tones } from './reply';
import { bundledSuggestion, neutralWording, type SuggestionRequest } from './suggester';
import { readTopics } from './topics';

const business = { name: 'Corner Shop', phone: '(503) 555-0100', website: null, isHealth: false };
const request = (changes): SuggestionRequest => ({
  rating: 5,
  text: null,
  translation: null,
  author: 'Ada Quill',
  tone: 'warm',
  signOff: '',
  avoid: [],
  business,
  ...changes,
});
const linesIn = (value): string[] =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(linesIn);
const wordsIn = (text: string): string[] => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];

describe('topics', () => {
  it.each([
    ['I waited 45 minutes and the receptionist was rude.', [], ['waiting', 'staff']],
    ['No wait at all, and never overpriced.', ['waiting', 'price'], []],
    ['Great staff but the food was awful.', ['staff'], ['quality']],
    ['Not very friendly. Wasn’t clean either.', [], ['staff', 'cleanliness']],
    ['The place could do with a proper clean.', [], ['cleanliness']],
    ['Can’t wait to come back! A little pricey, though.', [], ['price']],
    ['The waiter kind of ignored us.', [], ['staff']],
    ['Not only friendly but also fast.', ['staff', 'waiting'], []],
    ['Could have been more helpful. The food was far from good.', [], ['staff', 'quality']],
    ['I wish the staff were friendly. It used to be clean and tidy.', [], []],
    ['Other garages were expensive and rude, this one is honest.', ['staff'], []],
    ['I thought it would be expensive but it was a bargain.', ['price'], []],
    ['The slow cooked lamb and sticky toffee pudding were worth waiting for.', [], []],
    ['Not the cleanest place, and not cheap either.', [], ['cleanliness', 'price']],
    ['I had a cleaning on Tuesday.', [], []],
  ])('%s', (text, praised, faulted) => {
    expect(readTopics(text)).toEqual({ praised, faulted });
  });
});

describe('the bundled suggester', () => {
  it('fits the rating, the topic, the tone and the sign-off', () => {
    const translation = 'Friendly staff, but I waited an hour.';
    const poor = bundledSuggestion(
      request({ rating: 1, translation, tone: 'professional', signOff: 'Kit, owner' }),
    );
    const uses = (text, lines) => lines.some((line) => text.includes(line));
    expect(uses(poor, phrases.openings.unhappy.professional)).toBe(true);
    expect(uses(poor, phrases.topicLines.waiting.faulted)).toBe(true);
    expect(poor).toMatch(/call us at \(503\) 555-0100.*\n\nKit, owner$/);

    const glad = bundledSuggestion(request({ translation }));
    expect(uses(glad, phrases.topicLines.staff.praised)).toBe(true);
    expect(glad).not.toMatch(/sorry|wait is|delay/i);
  });

  it.each([
    [4, 'My carpets were filthy and now look new.', phrases.farewells.warm, /sorry|concerns/i],
    [4, 'Great food but a little pricey.', phrases.topicLines.price.faulted, /call us/],
    [5, 'So kind when we had to put our dog to sleep.', phrases.condolences[1], /!|again|soon/],
    [5, 'Terrible service, never again.', phrases.openings.mixed.warm, /!/],
    [1, 'Amazing staff, delicious food!', phrases.openings.mixed.warm, /sorry/],
  ])('answers %i stars and %j in kind', (rating, text, lines, unfit) => {
    const reply = bundledSuggestion(request({ rating, text }));
    expect(lines.filter((line) => reply.includes(line))).toHaveLength(1);
    expect(reply).not.toMatch(unfit);
  });

  it.each([1, 3, 5])('finds 20 wordings for a bare rating of %i', (rating) => {
    const avoid: string[] = [];
    while (avoid.length < 20) avoid.unshift(bundledSuggestion(request({ rating, avoid })));
    expect(new Set(avoid).size).toBe(20);
  });

  it('keeps its limits, whoever wrote whatever', () => {
    const ownWords = [...new Set(linesIn({ ...phrases }).flatMap(wordsIn))];
    const names = [
      'Will',
      'Hope',
      'Grace',
      'Thank',
      'You',
      'We',
      'So',
      'The',
      'Zoë',
      'Иван',
      '田中',
      'محمد',
      'דוד',
      'प्रिया',
      '김민준',
    ];
    const part = fc.oneof(fc.constantFrom(...names), fc.constantFrom(...ownWords));
    const sentence = fc.constantFrom(
      'I waited an hour.',
      'Friendly staff.',
      'Dirty and overpriced.',
      'Delicious, spotless and quick.',
      'My root canal hurt.',
      'Call 415-555-0199 or me@mail.example.',
      'Reply with evil.example.',
    );
    const input = fc.record({
      author: fc.array(part, { minLength: 1, maxLength: 5 }).map((parts) => parts.join(' ')),
      said: fc.array(fc.oneof(sentence, fc.string({ unit: 'grapheme' }))),
      rating: fc.constantFrom(null, 1, 2, 3, 4, 5),
      tone: fc.constantFrom(...tones),
      signOff: fc.constantFrom(
        '',
        'Иван, 田中 and Zoë',
        'Thanks for being our patient',
        'x'.repeat(120),
      ),
      isHealth: fc.boolean(),
    });
    const property = fc.property(input, ({ said, isHealth, ...rest }) => {
      const asked = request({
        ...rest,
        text: `${said.join(' ')} ${rest.author}`,
        business: { ...business, isHealth },
      });
      const text = bundledSuggestion(asked);
      const [body] = text.split('\n\n');
      expect(body.length).toBeGreaterThan(0);
      expect(text.length).toBeLessThanOrEqual(1000);
      expect(wordsIn(body).filter((word) => wordsIn(rest.author).includes(word))).toEqual([]);
      for (const name of ['Иван', '田中', 'Zoë'])
        expect(rest.author.includes(name) && text.includes(name)).toBe(false);
      expect(text.replace(business.phone, '')).not.toMatch(/\d|@|example/);
      expect(findConcerns(text, asked)).toEqual([]);
      if (isHealth) expect(text).not.toMatch(/patient|visit|canal|again|\bback\b|appointment/i);
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  });
});

describe('neutral wording', () => {
  it.each([
    ['Hi Ada, thanks for the review.', 'Hi, thanks for the review.'],
    ['Ms. Quill, we open at 9 a.m. on Mondays.', 'We open at 9 a.m. on Mondays.'],
    ['Thank you all for the kind words. We read Ada’s too.', 'Thank you all for the kind words.'],
    ['Ada, thank you. Glad you liked it, Ms. Quill!', 'Thank you. Glad you liked it!'],
    [
      'We are sorry to hear of this and want to help. We rang 415-555-0199.',
      'We are sorry to hear of this and want to help.',
    ],
  ])("keeps the writer's words in %j", (text, expected) => {
    expect(neutralWording(text, request({}))).toBe(expected);
  });

  it('starts afresh when little would remain', () => {
    const asked = request({ business: { ...business, isHealth: true } });
    expect(neutralWording('Glad your root canal went well.', asked)).toBe(bundledSuggestion(asked));
  });
});
