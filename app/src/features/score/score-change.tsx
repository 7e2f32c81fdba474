import { plural } from '../../platform/format';
import { Delta } from '../../ui/delta';

/** `short` leaves out the word "points", for a table. */
export function ScoreChange({ change, short }: { change: number | null; short?: boolean }) {
  if (change === null) return <Delta delta="noData" label="–" />;
  if (change === 0) return <Delta delta="noChange" label={short ? '0' : 'No change'} />;
  const size = Math.abs(change);
  return (
    <Delta
      delta={change}
      label={`${change > 0 ? '+' : '−'}${short ? size : plural(size, 'point')}`}
    />
  );
}
