import type { Rule } from '../rule';

export const structuredDataInvalid: Rule = {
  id: 'structured-data-invalid',
  type: 'other',
  severity: 'medium',
  title: 'Structured data cannot be read',
  why: 'A slip such as a stray comma makes Google ignore the whole block, with any hours, ratings or prices in it.',
  fix: 'Correct the JSON-LD block. Google’s Rich Results Test shows where the slip is.',
  checkPage({ data }) {
    const unreadable = data.find(({ value }) => value === undefined);
    return unreadable && { current: unreadable.source.slice(0, 500) };
  },
};
