import PDFDocument from 'pdfkit';

import type { Label, Path, TextStyle } from '../view/charts';
import { palette } from '../view/palette';
import { graphemesOf, runsOf, type Run } from './runs';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89 };
export const MARGIN = 40;
export const WIDTH = PAGE.width - 2 * MARGIN;
const BOTTOM = PAGE.height - 54;
const MAX_CHARACTERS = 600;

const words = new Intl.Segmenter('en', { granularity: 'word' });

/** A document that sets text in any script, with a cursor that runs down its pages. */
export class Paper {
  readonly doc: PDFKit.PDFDocument;
  y = MARGIN;

  constructor(info: PDFKit.DocumentInfo) {
    const size = [PAGE.width, PAGE.height];
    // An empty `font` keeps PDFKit from loading Helvetica.
    const options = { size, margin: 0, font: '', bufferPages: true, displayTitle: true };
    this.doc = new PDFDocument({ ...options, lang: 'en', info });
  }

  /** Turns the page unless there is that much room left, and says whether it did. */
  makeRoom(height: number) {
    if (this.y + height <= BOTTOM) return false;
    this.doc.addPage();
    this.y = MARGIN;
    return true;
  }

  // PDFKit takes an open font, though its types do not say so.
  #use = ({ font }: Run, size: number) => this.doc.font(font as never, size);

  widthOf(text: string, { size, bold = false }: TextStyle) {
    const widths = runsOf(text, bold).map((run) => this.#use(run, size).widthOfString(run.text));
    return widths.reduce((sum, width) => sum + width, 0);
  }

  /** One line. Returns its width. */
  write({ text, x, y, ...style }: Label) {
    const { size, bold = false, color = palette.text, anchor = 'start' } = style;
    const shift = { start: 0, middle: 0.5, end: 1 }[anchor];
    const start = shift ? x - shift * this.widthOf(text, style) : x;
    let at = start;
    this.doc.fillColor(color);
    for (const run of runsOf(text, bold)) {
      this.#use(run, size).text(run.text, at, y, { lineBreak: false, baseline: 'alphabetic' });
      at += this.doc.widthOfString(run.text);
    }
    return at - start;
  }

  /** Breaks between words where it can. What does not fit in `most` lines ends in an ellipsis. */
  wrap(text: string, style: TextStyle, width: number, most = Infinity) {
    const fits = (line: string) => this.widthOf(line.trimEnd(), style) <= width;
    let rest = text.slice(0, MAX_CHARACTERS).normalize().replace(/\s+/g, ' ').trim();
    const lines: string[] = [];
    while (!fits(rest)) {
      const ending = lines.length === most - 1 ? '…' : '';
      const lastFitting = (breaks: { index: number }[]) => {
        let [low, high] = [0, breaks.length - 1];
        while (low < high) {
          const middle = Math.ceil((low + high) / 2);
          if (fits(rest.slice(0, breaks[middle]!.index) + ending)) low = middle;
          else high = middle - 1;
        }
        return breaks[low]?.index ?? 0;
      };
      const starts = [...words.segment(rest)].filter((word) => word.isWordLike || !word.index);
      const end = (!ending && lastFitting(starts)) || lastFitting(graphemesOf(rest)) || rest.length;
      lines.push(rest.slice(0, end).trimEnd() + ending);
      rest = rest.slice(end).trimStart();
      if (ending || !rest) return lines;
    }
    return [...lines, rest];
  }

  draw({ d, color, width, opacity, isDashed }: Path) {
    const { doc } = this;
    doc.save().lineCap('round').lineJoin('round');
    if (isDashed) doc.dash(2, { space: 3 });
    if (opacity) doc.fillOpacity(opacity);
    if (width) doc.lineWidth(width).path(d).stroke(color);
    else doc.path(d).fill(color);
    doc.restore();
  }

  rule(y = this.y, color = palette.divider) {
    this.draw({ d: `M${MARGIN} ${y} h${WIDTH}`, color, width: 0.5 });
  }
}
