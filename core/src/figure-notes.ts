import type { Performance, SyncStatus } from './api/performance';

import { formatDay, formatNumber, formatRange, plural } from './format';

/** What a reader must know to trust the cards: what they cover, and what they are set against. */
export function figureNotes(
  { range, settledDay, compared, locations }: Performance,
  sync?: SyncStatus,
): string[] {
  const share = (count: number) =>
    `${formatNumber(count)} of ${plural(locations.total, 'location')}`;
  const notes = [];
  if (compared) notes.push(`Changes are against ${formatRange(compared.previous)}.`);
  if (range.to > settledDay) {
    notes.push(
      `Days after ${formatDay(settledDay, 'short')} are provisional: they count in the totals, but not in the changes.`,
    );
  }
  if (locations.withData < locations.total)
    notes.push(`Totals cover ${share(locations.withData)}.`);
  const withheld = sync?.problems.find(({ problem }) => problem === 'noAccess')?.locations;
  if (withheld && withheld < locations.total) {
    notes.push(
      `Google withholds data for ${formatNumber(withheld)}, which may be unverified, suspended or no longer yours.`,
    );
  }
  if (compared && locations.compared < locations.total && locations.total > 1) {
    notes.push(
      `Changes cover ${share(locations.compared)}: those with settled data for every compared day.`,
    );
  }
  return notes;
}
