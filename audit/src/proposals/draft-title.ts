import { cutToSnippet, fitsSnippet } from '@local-seo/core/audit-snippet';
import type { Page } from '../crawl/page';
import { type Material, titleSeparator } from './material';
import { sentencesOf } from './sentences';

const clauseEnd = /[:;] | \(|(?<=[?!]) /g;
const minShortened = 30;
const emptyHeading = /^(home(page)?|welcome|hello|start(seite)?|accueil|inicio)\W*$/i;
const mentions = (text: string, part: string) => text.toLowerCase().includes(part.toLowerCase());

/** The title without its last parts, which are usually the site's name and slogan. */
function shortenings(title: string, at: RegExp): string[] {
  return [...title.matchAll(at)].map(({ index }) => title.slice(0, index)).reverse();
}

/** Only punctuation joins the parts, so a draft stays in the page's language. */
function withBusiness(subject: string, name: string | null, town: string | null): string[] {
  const missing = [name, town].flatMap((part) => (part && !mentions(subject, part) ? part : []));
  const endings = [missing.join(', '), ...missing].filter(Boolean);
  return [...endings.map((ending) => `${subject} | ${ending}`), subject];
}

/** Possible titles, best first. The caller takes the first that fits and is not in use. */
export function draftTitles(
  page: Page,
  rule: string,
  isStart: boolean,
  material: Material,
): string[] {
  const { name, town } = material.businessOf(page);
  const title = page.title ?? '';
  // Documentation tools end each heading with a link mark.
  const tidy = (heading: string) => heading.replace(/ ?[¶:]$| #$/, '');
  const [first] = page.headings;
  const [own] = material.own(page.headings);
  const hasOwnMain = own !== undefined && (own === first || page.h1.includes(own));
  const subjects = (own === undefined ? [] : [own]).map(tidy);
  if (first && own && !hasOwnMain) subjects.unshift(`${tidy(first)}: ${tidy(own)}`);
  if (rule === 'title-too-short') subjects.unshift(title);
  if (isStart && name) subjects.push(name);
  // Half a sentence makes a poor title, so the opening one serves only if it fits whole.
  const [opening = ''] = sentencesOf(material.own(page.paragraphs)[0] ?? '');
  if (fitsSnippet(opening, 'title')) subjects.push(opening.replace(/[.。:]$/, ''));

  const usable = subjects.filter((subject) => subject !== '' && !emptyHeading.test(subject));
  const tooLong = rule === 'title-too-long';
  const cut = (tooLong ? [title, ...usable] : usable).filter((text) => !fitsSnippet(text, 'title'));
  return [
    // What is left must still name the page, and not just the business.
    ...(tooLong ? shortenings(title, titleSeparator) : []).filter(
      (text) => text !== name && (text.length >= minShortened || usable.includes(text)),
    ),
    ...usable.flatMap((subject) => withBusiness(subject, name, town)),
    ...cut
      .flatMap((text) => shortenings(text, clauseEnd))
      .filter((text) => text.length >= minShortened),
    ...cut.map((text) => cutToSnippet(text, 'title')),
  ];
}
