import { placeholderText } from '../proposals/material';
import type { Rule } from '../rule';

/** An article may quote the words; a template's filler starts with them. */
const opensWithSample = (text: string) => placeholderText.test(text.slice(0, 18));

export const contentPlaceholder: Rule = {
  id: 'content-placeholder',
  type: 'other',
  severity: 'medium',
  title: 'Page still has sample text',
  why: '“Lorem ipsum” tells visitors that the site is unfinished.',
  fix: 'Replace it with your own words, or remove the page.',
  checkPage({ blocks }) {
    const sample = blocks.find(
      ({ text, hidden, element }) => !hidden && element !== 'pre' && opensWithSample(text),
    );
    return sample && { current: sample.text.slice(0, 200) };
  },
};
