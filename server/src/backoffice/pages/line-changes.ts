import { shorten } from '../ui/parts';

interface CellChange {
  label: string;
  field: string;
  before: string;
  after: string;
}

export const countLines = (count: number) =>
  `${count.toLocaleString('en')} ${count === 1 ? 'line' : 'lines'}`;

/** For the audit trail: how many lines changed, and each value before and after. */
export function describeChanges(changes: CellChange[]) {
  const value = (text: string) => (text ? `“${shorten(text, 300)}”` : 'empty');
  return {
    summary: `Updated ${countLines(new Set(changes.map(({ label }) => label)).size)}`,
    detail: changes
      .map(
        ({ label, field, before, after }) =>
          `${label} ${field}: ${value(before)} to ${value(after)}`,
      )
      .join('\n'),
  };
}
