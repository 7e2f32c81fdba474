/** Google cuts a search result's lines by their width in Arial, not by their length. */
export const snippetLimits = {
  title: { fontSize: 20, minWidth: 90, maxWidth: 560 },
  description: { fontSize: 14, minWidth: 250, maxWidth: 985 },
} as const;
export type SnippetPart = keyof typeof snippetLimits;

/** Arial's advance widths for U+0020 to U+007E, in thousandths of an em. */
const asciiWidths = [
  278, 278, 355, 556, 556, 889, 667, 191, 333, 333, 389, 584, 278, 333, 278, 278, 556, 556, 556,
  556, 556, 556, 556, 556, 556, 556, 278, 278, 584, 584, 584, 556, 1015, 667, 667, 722, 722, 667,
  611, 778, 722, 278, 500, 667, 556, 833, 722, 778, 667, 778, 722, 667, 611, 722, 667, 944, 667,
  667, 611, 278, 278, 278, 469, 556, 333, 556, 556, 500, 556, 556, 278, 556, 556, 222, 222, 500,
  222, 833, 556, 556, 556, 556, 333, 500, 278, 556, 500, 722, 500, 500, 500, 334, 260, 334, 584,
];

const otherWidths: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}\p{Cc}]/u, 0],
  [/[‘’]/, 222],
  [/[\u00a0·]/, 278],
  [/[“”•]/, 340],
  [/[—…™\u1100-\u11ff\u2e80-\ud7af\uf900-\uff60\u{1f000}-\u{3ffff}]/u, 1000],
  [/\p{Lu}/u, 700],
];

function advanceOf(character: string): number {
  // An accented letter is as wide as its base.
  const code = (character < '\x7f' ? character : character.normalize('NFD')).charCodeAt(0);
  return asciiWidths[code - 32] ?? otherWidths.find(([kind]) => kind.test(character))?.[1] ?? 556;
}

export function pixelWidth(text: string, part: SnippetPart): number {
  let width = 0;
  for (const character of text) width += advanceOf(character);
  return Math.round((width * snippetLimits[part].fontSize) / 1000);
}

export function fitsSnippet(text: string, part: SnippetPart): boolean {
  return pixelWidth(text, part) <= snippetLimits[part].maxWidth;
}

/** About ten letters of a title, or forty of a description. */
export function isTooShort(text: string, part: SnippetPart): boolean {
  return pixelWidth(text, part) < snippetLimits[part].minWidth;
}

/** The text as a search result shows it: whole, or cut after a word and ended with "…". */
export function cutToSnippet(text: string, part: SnippetPart): string {
  if (fitsSnippet(text, part)) return text;
  const { fontSize, maxWidth } = snippetLimits[part];
  let room = (maxWidth * 1000) / fontSize - advanceOf('…');
  let kept = '';
  for (const character of text) {
    room -= advanceOf(character);
    if (room < 0) break;
    kept += character;
  }
  // Chinese, Japanese and Thai have no spaces to cut at.
  const lastSpace = text.lastIndexOf(' ', kept.length);
  const cut = lastSpace > kept.length / 2 ? kept.slice(0, lastSpace) : kept;
  return `${cut.replace(/[\s,;:|–—-]+$/, '')}…`;
}
