import { lengthOf, type Day, type DayRange } from '@local-seo/core/days';
import { useState, type ReactNode } from 'react';

import { formatDay, formatRange, plural } from '../platform/format';
import { Button } from './button';
import { lazyPart, LoadFailed } from './lazy-part';
import { Sheet } from './sheet';
import { Skeleton } from './skeleton';
import { Text } from './text';

const lazyCalendar = lazyPart(() => import('./calendar'));

interface Props {
  open: boolean;
  onClose: () => void;
  value?: DayRange;
  onChange: (range: DayRange) => void;
  earliest?: Day;
  latest?: Day;
  /** Shortcuts above the calendar. */
  children?: ReactNode;
}

export const DateRangeSheet = (props: Props) => (props.open ? <OpenDateRange {...props} /> : null);

function OpenDateRange({ onClose, value, onChange, earliest, latest, children }: Props) {
  const { part, failed } = lazyCalendar.usePart();
  const [{ from, to }, setDraft] = useState<Partial<DayRange>>(value ?? {});
  const range = from ? { from, to: to ?? from } : null;

  function apply() {
    if (range) onChange(range);
    onClose();
  }

  return (
    <Sheet
      open
      title="Choose dates"
      width={400}
      onClose={onClose}
      footer={
        <>
          <Text variant="label" tone="muted" aria-live="polite" style={{ flex: 1, paddingLeft: 4 }}>
            {!range && 'Choose the first day'}
            {range && !to && `From ${formatDay(range.from)}. Choose the last day`}
            {range && to && `${formatRange(range)} · ${plural(lengthOf(range), 'day')}`}
          </Text>
          <Button label="Apply" variant="primary" disabled={!range} onPress={apply} />
        </>
      }
    >
      {children}
      {part && <part.Calendar {...{ from, to, earliest, latest }} onChange={setDraft} />}
      {!part &&
        (failed ? <LoadFailed onRetry={lazyCalendar.preload} /> : <Skeleton height={370} />)}
    </Sheet>
  );
}
