import { describe, expect, it } from 'vitest';

import { isHealthBusiness } from './health';
import { findConcerns, isSafeSuggestion, redact } from './privacy';

const business = {
  name: 'Rosa’s Dental',
  phone: '020 7946 0100',
  website: 'https://www.rosas.example/',
  isHealth: false,
};
const found = (text, author: string | null, isHealth = false) =>
  findConcerns(text, { author, signOff: '', business: { ...business, isHealth } }).map(
    (concern) => concern.text,
  );

describe('the privacy guard', () => {
  it.each([
    ['Zoë O’Brien', "thanks zoe, and ZOË O'BRIEN", ['zoe', 'ZOË', 'BRIEN']],
    ['Will Young', 'We will pass it on. Will you call? Young staff learn fast.', []],
    ['Will Young', 'Thanks, Will! Sorry about that, Mr Young.', ['Will', 'Young']],
    ['Will Young', 'Will, thank you. thanks will!', ['Will', 'will']],
    ['Hope A.', 'Hope to see you. A pleasure. We hope so.', []],
    ['Rosa Sato', 'Thanks from Rosa’s Dental', []],
    ['Ana', 'A banana for Anabel', []],
    ['Иван Петров', 'Спасибо, иван!', ['иван']],
    ['田中太郎', '田中様、ありがとうございます。', ['田中']],
    ['김민준', '민준님 감사합니다', ['민준']],
    ['محمد', 'شكرا لمحمد', ['لمحمد']],
    ['प्रिया', 'धन्यवाद प्रिया', ['प्रिया']],
    ['SamO1987', 'Thanks Sam!', ['Sam']],
    [null, 'A Google User', []],
  ])('looks for %s in %j', (author, text, expected) => {
    expect(found(text, author)).toEqual(expected);
  });

  it.each([
    [
      'We rang (415) 555-0199 and wrote to a.b@mail.example.',
      ['(415) 555-0199', 'a.b@mail.example'],
    ],
    ['Call +44 20 7946 0100 or +44 (0)20 7946 0100, or write to hi@rosas.example.', []],
    ['Open 9.00-17.30 since 2019-2024; on 2026-05-04 it cost $1,250,000.', []],
    ['電話は０９０－１２３４－５６７８', ['０９０－１２３４－５６７８']],
  ])('looks for contact details in %j', (text, expected) => {
    expect(found(text, null)).toEqual(expected);
  });

  it.each([
    'Thank you for being such a loyal patient.',
    'We are glad your root canal went well.',
    'It was lovely to see you on Monday.',
    'You missed two appointments.',
    'Thanks for choosing us!',
    'You were never a patient here.',
    'Sorry that you had a painful extraction.',
    'Hope you are feeling better.',
    'Gracias por su visita.',
    'We love having you and the kids as patients.',
    'Glad we could fix that chipped tooth.',
    'Sorry you had to wait on Tuesday.',
    'So glad you are healing well.',
    'It was a pleasure meeting you.',
    'Your son was so brave!',
    'You arrived 20 minutes late.',
    'Thanks for being part of our dental family.',
    'We refunded you in full.',
  ])('warns only a health business of %j', (text) => {
    expect([found(text, null, true).length > 0, found(text, null)]).toEqual([true, []]);
  });

  it.each([
    'Thank you for being patient with us.',
    'We want all patients to feel at ease.',
    'Thank you for your review.',
  ])('lets %j pass', (text) => {
    expect(found(text, null, true)).toEqual([]);
  });
});

it.each([
  [
    true,
    'dentist orthodontist physical_therapist medical_clinic pediatrician dermatologist hospital nursing_home pharmacy mental_health_service',
  ],
  [
    false,
    'veterinarian animal_hospital plant_nursery health_food_store student_housing_center hospitality_high_school plumber geologist',
  ],
])('health categories: %s', (expected, ids) => {
  expect(ids.split(' ').filter((id) => isHealthBusiness([{ id, name: id }]) !== expected)).toEqual(
    [],
  );
});

it.each([
  ['https://www.rosas.example/', 'See rosas.example/book.', true],
  ['https://www.rosas.example/', 'See https://rosas.example@evil.example', false],
  ['https://www.rosas.example/', 'See bit.ly/x', false],
  ['https://social.example/rosas?ref=g', 'See social.example/rosas', true],
  ['https://social.example/rosas', 'See social.example/rosas-fake', false],
])('with the site %s, %j is safe: %s', (website, text, expected) => {
  expect(
    isSafeSuggestion(text, { author: null, signOff: '', business: { ...business, website } }),
  ).toBe(expected);
});

it('redacts a name even where it is a plain word', () => {
  expect(redact('will here, @will_y, www.will.example. I WILL return', 'Will')).toBe(
    '[…] here, […], […]. I […] return',
  );
});
