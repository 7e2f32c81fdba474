import { AppError } from '@local-seo/core/errors';
import { MAX_LOGO_MB } from '@local-seo/core/reports';

const MAX_MEGAPIXELS = 40;
/** Sharp in print at the size that a report shows it. */
const BOX = { width: 800, height: 240 };
const NEARLY_WHITE = 235;

const refusal = (message: string) => new AppError('invalid_input', message);

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // Only plain pixel formats are parsed: a vector file can be made to take any time to draw.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Png', 'Jpeg', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`),
  });
  return sharp;
}

/** Any usual picture as a small, upright, opaque PNG without margins, in a `data:` address. */
export async function prepareLogo(bytes: Buffer) {
  if (bytes.length === 0) throw refusal('That file is empty.');
  if (bytes.length > MAX_LOGO_MB * 1024 * 1024) {
    throw new AppError('too_large', `A logo can be at most ${MAX_LOGO_MB} MB.`);
  }
  const sharp = await loadSharp();
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw refusal('Use a PNG, JPEG, WebP or GIF picture. Export an SVG, PDF or HEIC as PNG.');
    });
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    const size = `That picture is ${width} × ${height} pixels.`;
    throw new AppError('too_large', `${size} Use one of at most ${MAX_MEGAPIXELS} megapixels.`);
  }

  const flat = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(2000, 2000, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .png({ compressionLevel: 1 })
    .toBuffer()
    .catch(() => {
      throw refusal('That picture is damaged or incomplete. Save it again.');
    });
  const { channels } = await sharp(flat).stats();
  if (channels.every(({ min }) => min >= NEARLY_WHITE)) {
    throw refusal('That logo is white, and would not show on a white page. Use its dark version.');
  }
  const canTrim = Math.min(width, height) >= 3;
  const png = await (canTrim ? sharp(flat).trim({ background: 'white' }) : sharp(flat))
    .resize({ ...BOX, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}
