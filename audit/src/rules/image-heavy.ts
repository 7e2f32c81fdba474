import { destinationOf } from '../crawl/target';
import type { Rule } from '../rule';

export const imageHeavy: Rule = {
  id: 'image-heavy',
  type: 'other',
  severity: 'advisory',
  title: 'Image file is very large',
  why: 'A picture of more than a megabyte is slow to load on a phone.',
  fix: 'Resize it to the size at which it is shown, and save it as WebP or JPEG.',
  checkSite: ({ images }) =>
    images.flatMap((image) => {
      const end = destinationOf(image);
      const megabytes = end?.state === 'file' ? (end.bytes ?? 0) / 1e6 : 0;
      return megabytes > 1
        ? { element: image.url, current: `${megabytes.toFixed(1)} MB`, related: image.url }
        : [];
    }),
};
