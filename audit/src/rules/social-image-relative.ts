import type { Rule } from '../rule';

export const socialImageRelative: Rule = {
  id: 'social-image-relative',
  type: 'other',
  severity: 'advisory',
  title: 'Sharing picture lacks a full address',
  why: 'Many apps show a sharing picture only if its address starts with https://.',
  fix: 'Give og:image the picture’s full address.',
  checkPage({ meta, url }) {
    const current = meta.get('og:image');
    return (
      !!current &&
      !/^(https?:)?\/\//i.test(current) && { current, proposed: URL.parse(current, url)?.href }
    );
  },
};
