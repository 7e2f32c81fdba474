import type { Image } from '../facts/page-facts';
import { isUnreadable, sentencesOf } from './sentences';

export const maxAltLength = 250;

export const isFileName = (text: string) =>
  /^\S+\.(jpe?g|png|gif|webp|avif|svg|heic)$|^(img|dsc[nf]?|pxl|istock|shutterstock|adobestock)[\s_-]?\d{3,}[\w-]*$/i.test(
    text,
  );

export const isPlaceholderAlt = (text: string) =>
  /^(image|img|photo|picture|pic|untitled|placeholder|alt( text)?|image description|null|undefined)[\s_-]*\d*$/i.test(
    text,
  );

const credit = /^(©|(photo|image|picture)s?( credit)?( by|:)|(credit|source):)/i;

/** Only words that the owner attached to this very picture; its neighbours may be about anything. */
export function draftAlt({ alt, caption, title }: Image): string | null {
  for (const text of [alt, caption, title]) {
    if (!text || isFileName(text) || isPlaceholderAlt(text) || credit.test(text)) continue;
    const draft = text.length > maxAltLength ? sentencesOf(text)[0] : text;
    if (draft && !isUnreadable(draft) && draft.length <= maxAltLength) return draft;
  }
  return null;
}
