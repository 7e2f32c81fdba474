import { readFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';

const base = import.meta.resolve('@fontsource-variable/noto-sans/unicode.json');

/** Their Han characters differ in shape, so the script that stands beside them decides. */
const han = {
  chinese: import.meta.resolve('@fontsource-variable/noto-sans-sc/unicode.json'),
  traditional: import.meta.resolve('@fontsource-variable/noto-sans-tc/unicode.json'),
  japanese: import.meta.resolve('@fontsource-variable/noto-sans-jp/unicode.json'),
  korean: import.meta.resolve('@fontsource-variable/noto-sans-kr/unicode.json'),
};

const emoji = import.meta.resolve('@fontsource-variable/noto-emoji/unicode.json');

const others = [
  import.meta.resolve('@fontsource-variable/noto-sans-arabic/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-hebrew/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-thai/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-bengali/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-tamil/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-telugu/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-kannada/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-malayalam/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-gujarati/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-gurmukhi/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-oriya/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-sinhala/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-khmer/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-lao/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-myanmar/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-georgian/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-armenian/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-ethiopic/unicode.json'),
  import.meta.resolve('@fontsource-variable/noto-sans-thaana/unicode.json'),
];

/** One of the small files that a family is cut into. It is opened when a text first needs it. */
interface Slice {
  file: URL;
  ranges: number[][];
  weights: Map<number, Font>;
}

const families = new Map<string, Slice[]>();

function readSlices(index: string): Slice[] {
  const family = index.split('/').at(-2)!;
  const subsets = JSON.parse(readFileSync(new URL(index), 'utf8')) as Record<string, string>;
  // The most used come last.
  return Object.entries(subsets)
    .reverse()
    .map(([subset, ranges]) => ({
      file: new URL(`files/${family}-${subset.replace(/[[\]]/g, '')}-wght-normal.woff2`, index),
      ranges: ranges.split(',').map((range) =>
        range
          .replace('U+', '')
          .split('-')
          .map((hex) => parseInt(hex, 16)),
      ),
      weights: new Map(),
    }));
}

function open({ file, weights }: Slice, wght: number) {
  if (!weights.has(wght)) {
    // PDFKit takes fonts of one name for the same font.
    const value = `${file.pathname.split('/').at(-1)!.replace('wght-normal.woff2', '')}${wght}`;
    const font = (create(readFileSync(file)) as Font).getVariation({ wght });
    weights.set(wght, Object.defineProperty(font, 'postscriptName', { value }));
  }
  return weights.get(wght)!;
}

/** The families to try for a text, in order. */
export function familiesFor(text: string) {
  const isJapanese = /[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text);
  const preferred = isJapanese ? [han.japanese] : /\p{sc=Hangul}/u.test(text) ? [han.korean] : [];
  return [base, ...others, ...preferred, emoji, ...Object.values(han)];
}

/** The first font that has all of these characters. */
export function fontWith(characters: string, order: string[], bold: boolean) {
  const points = Array.from(characters, (character) => character.codePointAt(0)!);
  for (const family of order) {
    if (!families.has(family)) families.set(family, readSlices(family));
    for (const slice of families.get(family)!) {
      const isListed = (point: number) =>
        slice.ranges.some(([first, last = first]) => point >= first! && point <= last!);
      if (!points.every(isListed)) continue;
      const font = open(slice, bold ? 600 : 400);
      if (points.every((point) => font.hasGlyphForCodePoint(point))) return font;
    }
  }
  return null;
}
