// Draws the phones' icons in app/assets from the logo: npx tsx scripts/draw-icons.ts
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const logo = readFileSync('app/public/icon.svg', 'utf8');
const [pin, trend] = Array.from(logo.matchAll(/ d="([^"]+)"/g), ([, path]) => path);
const accent = /<rect[^>]+fill="([^"]+)"/.exec(logo)?.[1];

/** A white pin with the trend cut out of it. `scale` 1 is its size in the logo. */
const mark = (scale: number) => `
  <mask id="cut">
    <path d="${pin}" fill="#fff"/>
    <path d="${trend}" fill="none" stroke="#000" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(16 16) scale(${scale}) translate(-16 -16)">
    <rect width="32" height="32" fill="#fff" mask="url(#cut)"/>
  </g>`;

const ground = (radius: number) => `<rect width="32" height="32" rx="${radius}" fill="${accent}"/>`;

function draw(size: number, shapes: string) {
  const frame = `xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32" width="${size}" height="${size}"`;
  return sharp(Buffer.from(`<svg ${frame}>${shapes}</svg>`));
}

const pictures = {
  // The App Store refuses an alpha channel, and rounds the corners itself.
  icon: draw(1024, ground(0) + mark(0.95)).removeAlpha(),
  // Android's masks keep only the middle 61%.
  'adaptive-icon': draw(1024, mark(0.62)),
  // Android shows the splash picture through a circle.
  splash: draw(512, mark(1)),
  // The status bar uses only its outline.
  'notification-icon': draw(96, mark(1.25)),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture.png({ compressionLevel: 9 }).toFile(`app/assets/${name}.png`);
}
