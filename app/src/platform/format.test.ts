import { formatCompact, formatRange, formatRelative, plural } from './format';

it.each([
  [formatRange({ from: '2026-03-01', to: '2026-03-28' }), 'Mar 1 – Mar 28, 2026'],
  [formatRange({ from: '2026-12-07', to: '2027-01-01' }), 'Dec 7, 2026 – Jan 1, 2027'],
  [formatRange({ from: '2028-02-29', to: '2028-02-29' }), 'Feb 29, 2028'],
  [plural(1, 'location'), '1 location'],
  [plural(1200, 'reply', 'replies'), '1,200 replies'],
  [formatCompact(1500), '1.5k'],
  [formatCompact(2_000_000), '2M'],
  [formatRelative(0, 59_000), 'just now'],
  [formatRelative(0, 3_600_000), '1 hour ago'],
  [formatRelative(2 * 86_400_000, 0), 'in 2 days'],
])('writes %s', (written, expected) => expect(written).toBe(expected));
