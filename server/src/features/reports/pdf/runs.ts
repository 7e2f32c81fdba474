// PDFKit shapes text in one font and one direction. This cuts a line into such runs.
import createBidi from 'bidi-js';
import type { Font } from 'fontkit';

import { familiesFor, fontWith } from './fonts';

export interface Run {
  text: string;
  font: Font;
}

const bidi = createBidi();
const segmenter = new Intl.Segmenter('en');
const latin = {
  regular: fontWith('?', familiesFor(''), false)!,
  bold: fontWith('?', familiesFor(''), true)!,
};
/** What those two have, which is nearly all of a report. */
const PLAIN = /^[ -~·–’−]*$/;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu;
/** All of them but the joiners, which take part in shaping. */
const UNDRAWN = new RegExp(`(?![\\u200c\\u200d])${INVISIBLE.source}`, 'gu');
const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Thaana}]/u;

export const graphemesOf = (text: string) => [...segmenter.segment(text)];

/** Left to right, as they are drawn. Within a right-to-left word, the shaper turns the glyphs. */
export function runsOf(text: string, bold: boolean): Run[] {
  const plain = bold ? latin.bold : latin.regular;
  if (PLAIN.test(text)) return [{ text, font: plain }];

  const order = familiesFor(text);
  const embedding = bidi.getEmbeddingLevels(text);
  const runs: (Run & { index: number; level: number; isOpen: boolean })[] = [];
  for (const { segment, index } of graphemesOf(text)) {
    const visible = segment.replace(INVISIBLE, '');
    if (!visible) continue;
    const level = embedding.levels[index]!;
    // The shaper goes by script, not by level: it would turn Arabic digits, and no bracket.
    const isLetter = /^\p{L}/u.test(visible);
    const standsAlone = !isLetter && (level % 2 === 1 || RIGHT_TO_LEFT.test(visible));
    const mirrored = level % 2 === 1 ? bidi.getMirroredCharacter(visible) : null;
    const font = fontWith(mirrored ?? visible, order, bold);
    const drawn = mirrored ?? segment.replace(UNDRAWN, '');
    // A letter and an accent may be in different files. What no font has shows as a box.
    const parts = font
      ? [{ text: drawn, font }]
      : Array.from(visible, (one) => ({ text: one, font: fontWith(one, order, bold) ?? plain }));
    for (const part of parts) {
      const last = runs.at(-1);
      const joins = last?.font === part.font && last.level === level && last.isOpen;
      if (joins && !standsAlone) last.text += part.text;
      else runs.push({ ...part, index, level, isOpen: !standsAlone });
    }
  }
  const places = new Map(
    bidi.getReorderedIndices(text, embedding).map((index, place) => [index, place]),
  );
  return runs.sort((a, b) => places.get(a.index)! - places.get(b.index)!);
}
