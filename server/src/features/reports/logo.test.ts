import sharp from 'sharp';
import { expect, it } from 'vitest';

import { sampleLogo } from '../../../test/reports';
import { prepareLogo } from './logo';

const onWhite = async () =>
  sharp(await sampleLogo().png().toBuffer()).flatten({ background: 'white' });
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

it.each([
  ['a transparent PNG', () => sampleLogo().png()],
  [
    'an interlaced PNG with a palette',
    () => sampleLogo().png({ progressive: true, palette: true }),
  ],
  ['a 16-bit PNG', () => sampleLogo().toColourspace('rgb16').png()],
  ['a grey PNG', () => sampleLogo().toColourspace('b-w').png()],
  ['a WebP', () => sampleLogo().webp({ lossless: true })],
  ['a GIF', () => sampleLogo().gif()],
  ['a progressive JPEG', async () => (await onWhite()).jpeg({ progressive: true, quality: 100 })],
  ['a JPEG for print', async () => (await onWhite()).toColourspace('cmyk').jpeg({ quality: 100 })],
  [
    'a JPEG stored on its side',
    async () =>
      (await onWhite()).rotate(270).withMetadata({ orientation: 6 }).jpeg({ quality: 100 }),
  ],
  ['a picture of one colour', () => blank(300, 100).png()],
])('makes the same upright, trimmed PNG of %s', async (_kind, make) => {
  const logo = await prepareLogo(await (await make()).toBuffer());
  const saved = await sharp(Buffer.from(logo.split(',')[1], 'base64')).metadata();
  expect(saved).toMatchObject({ format: 'png', hasAlpha: false, depth: 'uchar' });
  expect(saved.width / saved.height).toBeCloseTo(3, 0);
});

it.each([
  ['nothing', () => Buffer.alloc(0), /empty/],
  ['an SVG', () => Buffer.from('<svg width="9" height="9"/>'), /Export an SVG/],
  ['text', () => Buffer.from('logo'), /Use a PNG/],
  ['half a PNG', async () => (await sampleLogo().png().toBuffer()).subarray(0, 300), /damaged/],
  ['a white logo', () => sampleLogo('white').png().toBuffer(), /dark version/],
  ['too many bytes', () => Buffer.alloc(6e6), /at most 5 MB/],
  ['too many pixels', () => blank(7000, 6000).png().toBuffer(), /7000 × 6000/],
])('refuses %s, and says why', async (_kind, make, message) => {
  await expect(prepareLogo(await make())).rejects.toThrow(message);
});
