import { encode } from 'uqr';

export const CARD_WORDS = { headline: 'How did we do?', request: 'Scan to review us on Google' };

/** A QR code as one SVG path, with the quiet zone that scanners need. */
export function qrCode(url: string) {
  const { size, data } = encode(url, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { viewBox: `0 0 ${size} ${size}`, path: squares.join('') };
}

const escaped = (text: string) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** A page for each location, holding one A6 card with a line to cut along. */
export function cardsHtml(links: { title: string; url: string }[]) {
  const cards = links.map(({ title, url }) => {
    const { viewBox, path } = qrCode(url);
    return `<section><h2 dir="auto">${escaped(title)}</h2><h1>${CARD_WORDS.headline}</h1>
      <svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}"/></svg>
      <p>${CARD_WORDS.request}</p></section>`;
  });
  return `<!doctype html><meta charset="utf-8"><title>Review card</title><style>
    body { margin: 0; font-family: system-ui, sans-serif; color: #151a23; }
    section { box-sizing: border-box; width: 105mm; min-height: 148mm; margin: 0 auto; padding: 10mm;
      border: 1px dashed #7a8494; display: grid; place-content: center; justify-items: center; gap: 4mm;
      text-align: center; overflow-wrap: anywhere; break-inside: avoid; }
    section + section { break-before: page; }
    h1, h2, p { margin: 0; font-size: 13pt; } h1 { font-size: 26pt; } svg { width: 70mm; }
  </style>${cards.join('')}`;
}
