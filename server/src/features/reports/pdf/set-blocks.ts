import type { Block, Chart, Table, Tile } from '../view/blocks';
import { drawChart } from '../view/charts';
import { changeColor, palette } from '../view/palette';
import { MARGIN, WIDTH, type Paper } from './paper';

const TILE_HEIGHT = 66;
const LINE = 11.5;
const HEAD_HEIGHT = 18;
const muted = { size: 8, color: palette.muted };

/** Equal columns across the page. */
function across<Item>(items: Item[], gap: number) {
  const width = (WIDTH - gap * (items.length - 1)) / items.length;
  return items.map((item, index) => ({ item, width, left: MARGIN + index * (width + gap) }));
}

function setTiles(paper: Paper, tiles: Tile[]) {
  const { doc, y } = paper;
  for (const { item, left, width } of across(tiles, 8)) {
    const { label, text, change, detail = '' } = item;
    doc.roundedRect(left, y, width, TILE_HEIGHT, 6).fill(palette.canvas);
    const [x, room] = [left + 10, width - 18];
    paper.write({ text: label, x, y: y + 17, ...muted });
    const size = Math.min(20, (20 * room) / paper.widthOf(text, { size: 20, bold: true }));
    paper.write({ text, x, y: y + 40, size, bold: true });
    const line = { y: y + 55, size: 8 };
    const color = changeColor(change?.direction ?? 0);
    const used = change ? paper.write({ text: change.text, x, ...line, color, bold: true }) + 4 : 0;
    const fitted = Math.min(8, (8 * (room - used)) / paper.widthOf(detail, muted));
    paper.write({ text: detail, x: x + used, ...line, color: palette.muted, size: fitted });
  }
  paper.y += TILE_HEIGHT;
}

function setCharts(paper: Paper, charts: Chart[], height: number, ink: string) {
  for (const { item, left, width } of across(charts, 22)) {
    paper.doc.save().translate(left, paper.y);
    for (const shape of drawChart(item, { width, height, ink })) {
      if ('d' in shape) paper.draw(shape);
      else paper.write(shape);
    }
    paper.doc.restore();
  }
  paper.y += height;
}

function setNotes(paper: Paper, notes: string[]) {
  for (const text of notes.flatMap((note) => paper.wrap(note, muted, WIDTH))) {
    paper.makeRoom(LINE);
    paper.write({ text, x: MARGIN, y: paper.y + 6, ...muted });
    paper.y += LINE;
  }
}

function setTable(paper: Paper, table: Table, ink: string) {
  const style = { size: 8.5 };
  let edge = MARGIN;
  const columns = table.columns.map(({ label, share, isText }) => {
    const width = share * WIDTH;
    edge += width;
    const anchor = isText ? ('start' as const) : ('end' as const);
    return { label, isText, room: width - 8, place: { x: isText ? edge - width : edge, anchor } };
  });
  function setHead() {
    for (const { label, place } of columns) {
      paper.write({ text: label, ...place, y: paper.y + 10, ...muted, bold: true });
    }
    paper.rule((paper.y += HEAD_HEIGHT - 2), palette.faint);
  }

  setHead();
  for (const row of table.rows) {
    const cells = columns.map(({ isText, room, place }, index) => {
      const { text, ...cell } = row[index]!;
      return { ...cell, place, lines: isText ? paper.wrap(text, style, room, 3) : [text] };
    });
    const most = Math.max(...cells.map(({ lines, change }) => lines.length + (change ? 1 : 0)));
    const height = most * LINE + 8;
    if (paper.makeRoom(height)) setHead();
    const y = paper.y + 13;
    for (const { lines, change, url, place } of cells) {
      for (const [index, text] of lines.entries()) {
        const at = y + index * LINE;
        const width = paper.write({ text, ...place, y: at, ...style, color: url && ink });
        if (url) paper.doc.link(place.x, at - 9, width, LINE, url);
      }
      if (!change) continue;
      const color = changeColor(change.direction);
      paper.write({ text: change.text, ...place, y: y + 10.5, size: 7, color });
    }
    paper.rule((paper.y += height));
  }
}

/** How much of a block must stand on the page where it starts. */
export function leadOf(block: Block) {
  if (block.kind === 'tiles') return TILE_HEIGHT;
  if (block.kind === 'charts') return block.height;
  return block.kind === 'table' ? HEAD_HEIGHT + 6 * LINE : LINE;
}

export function setBlock(paper: Paper, block: Block, ink: string) {
  paper.makeRoom(leadOf(block));
  if (block.kind === 'tiles') setTiles(paper, block.tiles);
  else if (block.kind === 'charts') setCharts(paper, block.charts, block.height, ink);
  else if (block.kind === 'table') setTable(paper, block, ink);
  else setNotes(paper, block.notes);
  paper.y += 10;
}
