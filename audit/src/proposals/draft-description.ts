import { cutToSnippet, fitsSnippet } from '@local-seo/core/audit-snippet';
import type { Page } from '../crawl/page';
import type { Material } from './material';
import { isWholeSentence, sentencesOf } from './sentences';

const smallPrint =
  /©|all rights reserved|\b(uses?|accept) cookies\b|^(posted|published) (on|by|in)\b/i;

/** As many whole sentences as fit, from the start. */
function opening(paragraphs: string[]): string {
  let text = '';
  for (const sentence of paragraphs.flatMap(sentencesOf)) {
    const longer = `${text}${/^$|[。！？]$/.test(text) ? '' : ' '}${sentence}`;
    if (!isWholeSentence(sentence) || !fitsSnippet(longer, 'description')) break;
    text = longer;
  }
  return text;
}

/** Possible descriptions, best first. The caller takes the first that fits and is not in use. */
export function* draftDescriptions(page: Page, rule: string, material: Material) {
  const { name, town } = material.businessOf(page);
  const prose = material.own(page.paragraphs).filter((text) => !smallPrint.test(text));
  const current = page.description ?? '';
  // The owner's own wording comes first where only its length is wrong.
  const sources = [
    ...(rule === 'description-too-long' ? [[current]] : []),
    ...(rule === 'description-too-short' && isWholeSentence(current) ? [[current, ...prose]] : []),
    ...prose.map((_, index) => prose.slice(index)),
  ];
  const business = [name, town].filter(Boolean).join(', ');
  for (const paragraphs of sources) {
    const [first = ''] = paragraphs;
    const whole = opening([...new Set(paragraphs)]);
    yield whole;
    if (whole && name && !whole.includes(name)) yield `${whole} ${business}.`;
    // A paragraph that ends in a colon leads up to something that the description would lack.
    const cut = cutToSnippet(first, 'description');
    if (!cut.endsWith(':')) yield cut;
  }
}
