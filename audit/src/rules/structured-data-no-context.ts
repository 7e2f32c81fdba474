import { isNode, listOf } from '../facts/structured-data';
import type { Rule } from '../rule';

export const structuredDataNoContext: Rule = {
  id: 'structured-data-no-context',
  type: 'other',
  severity: 'low',
  title: 'Structured data does not name its vocabulary',
  why: 'Without “@context”, Google does not know what the block’s words mean, and ignores it.',
  fix: 'Add "@context": "https://schema.org" at the top of the block.',
  checkPage({ data }) {
    const lacking = data.find(
      ({ source, value }) =>
        !source.includes('schema.org') &&
        listOf(value).some((node) => isNode(node) && '@type' in node && !('@context' in node)),
    );
    return lacking && { current: lacking.source.slice(0, 500) };
  },
};
