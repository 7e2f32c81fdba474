import { formatNumber } from '../../platform/format';
import { Delta } from '../../ui/delta';

const signed = (value: number) =>
  value === 0 ? '0' : `${value > 0 ? '+' : '−'}${formatNumber(Math.abs(value))}`;

/** A change as a count. With `orMore`, the true one is at least this large. */
export const SignedCount = ({ value, orMore }: { value: number; orMore?: boolean }) => (
  <Delta delta={value} label={`${signed(value)}${orMore ? ' or more' : ''}`} />
);
