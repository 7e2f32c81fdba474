import { execFileSync, spawnSync } from 'node:child_process';

import sharp from 'sharp';

import { canRun } from './programs';

export const canReadPdfs = canRun(
  'Reading PDF reports',
  !spawnSync('pdftotext', ['-v']).error,
  'apt-get install poppler-utils',
);

/** A PDF's text as Poppler reads it, on one line and without direction marks. */
export const pdfText = (pdf: Uint8Array) =>
  execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' })
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/\s+/g, ' ');

/** A 300 × 100 mark within a transparent margin, to be saved in any format. */
export const sampleLogo = (background = '#0B6E5F') =>
  sharp({ create: { width: 300, height: 100, channels: 4, background } }).extend({
    top: 50,
    left: 50,
    right: 50,
    background: '#00000000',
  });
