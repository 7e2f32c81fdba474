import { shorten } from '../ui/parts';

interface CellChange {
  label: string;
  field: string;
  before: string;
  after: string;
}

const CHANGES_NAMED = 20;

export const countLines = (count: number) =>
  `${count.toLocaleString('en')} ${count === 1 ? 'line' : 'lines'}`;

/** For the audit trail: how many lines changed, and the first changes in full. */
export function describeChanges(changes: CellChange[]) {
  const value = (text: string) => (text ? `“${shorten(text)}”` : 'empty');
  const named = changes
    .slice(0, CHANGES_NAMED)
    .map(
      ({ label, field, before, after }) => `${label} ${field}: ${value(before)} to ${value(after)}`,
    );
  if (changes.length > CHANGES_NAMED) named.push(`and ${changes.length - CHANGES_NAMED} more`);
  return {
    summary: `Updated ${countLines(new Set(changes.map(({ label }) => label)).size)}`,
    detail: named.join('\n'),
  };
}
