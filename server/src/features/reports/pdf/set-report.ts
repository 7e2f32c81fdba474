import { buffer } from 'node:stream/consumers';

import type { ReportView, Section } from '../view/blocks';
import { brandColors, palette } from '../view/palette';
import { MARGIN, PAGE, Paper, WIDTH } from './paper';
import { leadOf, setBlock } from './set-blocks';

const RIGHT = MARGIN + WIDTH;
const LOGO = { width: 170, height: 36 };

function setMasthead(paper: Paper, { brand, title, subtitle }: ReportView) {
  const { doc } = paper;
  const { fill, onFill } = brandColors(brand.color);
  const top = brand.logo || brand.name ? 68 : 0;
  if (brand.logo) {
    doc.image(brand.logo, MARGIN, 18, { fit: [LOGO.width, LOGO.height], valign: 'center' });
  }
  const nameStyle = { size: brand.logo ? 9.5 : 13, bold: true };
  const [name = ''] = paper.wrap(brand.name, nameStyle, WIDTH - LOGO.width - 20, 1);
  const place = brand.logo ? { x: RIGHT, anchor: 'end' as const } : { x: MARGIN };
  paper.write({ text: name, ...place, y: 40, ...nameStyle });

  const large = { size: 22, bold: true, color: onFill };
  const style = paper.widthOf(title, large) <= WIDTH ? large : { ...large, size: 16 };
  const lines = paper.wrap(title, style, WIDTH, 3);
  const leading = style.size * 1.3;
  const bottom = top + 56 + lines.length * leading;
  doc.rect(0, top, PAGE.width, bottom - top).fill(fill);
  paper.write({ text: 'Local search report', x: MARGIN, y: top + 22, size: 9, color: onFill });
  for (const [index, text] of lines.entries()) {
    paper.write({ text, x: MARGIN, y: top + 21 + (index + 1) * leading, ...style });
  }
  paper.write({ text: subtitle, x: MARGIN, y: bottom - 16, size: 10, color: onFill });
  paper.y = bottom + 8;
}

function setSection(paper: Paper, { title, subtitle, blocks }: Section, ink: string) {
  // A section is kept together, as far as its tables allow.
  paper.makeRoom(blocks.reduce((sum, block) => sum + leadOf(block) + 10, 22));
  paper.y += 20;
  paper.doc.outline.addItem(title);
  paper.write({ text: title, x: MARGIN, y: paper.y, size: 13, bold: true });
  const aside = { x: RIGHT, y: paper.y, size: 8, color: palette.muted };
  paper.write({ text: subtitle ?? '', ...aside, anchor: 'end' });
  paper.y += 10;
  for (const block of blocks) setBlock(paper, block, ink);
}

function setFooters(paper: Paper, { title, footer }: ReportView) {
  const { count } = paper.doc.bufferedPageRange();
  const style = { size: 7, color: palette.muted, y: PAGE.height - 28 };
  const [name = ''] = paper.wrap(title, style, 210, 1);
  for (let page = 0; page < count; page++) {
    paper.doc.switchToPage(page);
    paper.rule(style.y - 12);
    paper.write({ text: footer, x: MARGIN, ...style });
    const end = { ...style, anchor: 'end' as const };
    const used = paper.write({ text: `Page ${page + 1} of ${count}`, x: RIGHT, ...end });
    paper.write({ text: name, x: RIGHT - used - 12, ...end });
  }
}

export function setReport(view: ReportView) {
  const { brand, title, period, sections } = view;
  const paper = new Paper({ Title: `${title}, ${period}`, Author: brand.name });
  setMasthead(paper, view);
  const { ink } = brandColors(brand.color);
  for (const section of sections) setSection(paper, section, ink);
  setFooters(paper, view);
  paper.doc.end();
  return buffer(paper.doc);
}
