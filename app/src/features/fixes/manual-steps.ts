import type { FixKind } from '@local-seo/core/fixes';

const entities: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

const markup: Record<FixKind, (escaped: string) => string> = {
  metaTitle: (text) => `<title>${text}</title>`,
  metaDescription: (text) => `<meta name="description" content="${text}">`,
  canonical: (address) => `<link rel="canonical" href="${address}">`,
  altText: (text) => `alt="${text}"`,
};

export const htmlFor = (kind: FixKind, value: string) =>
  markup[kind](value.replace(/[&<>"]/g, (character) => entities[character] ?? character));

/** Where the value goes, for someone who makes the change themselves. */
export const manualSteps: Record<FixKind, string> = {
  metaTitle: 'Paste it as the page’s SEO title, or put the HTML in the page’s head.',
  metaDescription: 'Paste it as the page’s meta description, or put the HTML in the page’s head.',
  canonical: 'Paste it as the page’s canonical URL, or put the HTML in the page’s head.',
  altText: 'Paste it as the image’s alt text, or add the HTML to its img tag.',
};
