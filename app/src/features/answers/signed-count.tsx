import { formatNumber } from '../../platform/format';
import { Delta } from '../../ui/delta';

/** A change as a count. With `orMore`, the true one is at least this large. */
export function SignedCount({ value, orMore }: { value: number; orMore?: boolean }) {
  const size = formatNumber(Math.abs(value));
  const sign = value > 0 ? '+' : value < 0 ? '−' : '';
  const label = orMore ? `${value > 0 ? 'up' : 'down'} ${size} or more` : sign + size;
  return <Delta delta={value} label={label} />;
}
