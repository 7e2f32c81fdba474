import { expect, it } from 'vitest';

import { Paper } from './paper';
import { runsOf } from './runs';

const glyphsOf = (text, bold = false) =>
  runsOf(text, bold).flatMap((run) => run.font.layout(run.text).glyphs.map(({ id }) => id));

it.each([
  'Café Łódź Şişli Phở Hà Nội',
  'Φούρνος Αθήνα',
  'Пекарня Київ',
  'مَخْبَز القاهرة',
  'نان‌وایی گلستان',
  'מַאֲפִיַּת ירושלים',
  'श्री कृष्ण मिष्ठान्न',
  'ร้านน้ำเต้าหู้',
  '北京烤鸭店',
  '臺灣鬍鬚張',
  'ラーメン横丁 駅前店',
  '서울 빵집',
  'মিষ্টির দোকান',
  'சென்னை உணவகம்',
  'హైదరాబాద్ బిర్యానీ',
  'ಬೆಂಗಳೂರು ತಿಂಡಿ',
  'കൊച്ചി ബേക്കറി',
  'શ્રી ગણેશ',
  'ਪੰਜਾਬੀ ਢਾਬਾ',
  'ଓଡ଼ିଶା',
  'ශ්‍රී ලංකා',
  'ភ្នំពេញ',
  'ວຽງຈັນ',
  'ရန်ကုန်',
  'თბილისი',
  'Երևան',
  'አዲስ አበባ',
  'ދިވެހި',
  'Pizza 🍕 ❤️ ★ № ™',
])('has every glyph of %s', (name) => {
  for (const bold of [false, true]) expect(glyphsOf(name, bold)).not.toContain(0);
});

it.each([
  ['Cafe שלום עולם 2', 'Cafe |2| |עולם| |שלום'],
  ['קפה (מרכז) 24', '24| |(|מרכז|)| |קפה'],
  ['فرع ١٢', '١|٢| |فرع'],
])('sets %s from left to right as %s', (text, order) => {
  expect(
    runsOf(text, false)
      .map((run) => run.text)
      .join('|'),
  ).toBe(order);
});

it('joins Arabic letters, and moves a Devanagari vowel before its consonant', () => {
  expect(new Set(glyphsOf('ععع')).size).toBe(3);
  expect(glyphsOf('कि').at(-1)).toBe(glyphsOf('क')[0]);
});

it.each(['Harbour Bakery '.repeat(20), 'W'.repeat(5000), '北京烤鸭店'.repeat(40)])(
  'keeps a long name within its column (%#)',
  (name) => {
    const [paper, style] = [new Paper({}), { size: 10 }];
    const lines = paper.wrap(name, style, 120, 3);
    expect(lines).toHaveLength(3);
    expect(lines[2]).toMatch(/…$/);
    for (const line of lines) expect(paper.widthOf(line, style)).toBeLessThanOrEqual(120);
  },
);
