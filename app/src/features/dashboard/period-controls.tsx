import { addDays, dayOf, type DayRange } from '@local-seo/core/days';
import { HISTORY_DAYS, presetDays } from '@local-seo/core/periods';
import Check from 'lucide-react-native/icons/check';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState } from 'react';

import { choosePeriod, setCompare, useCompare, usePeriod } from '../../platform/selection';
import { Chip, Segmented } from '../../ui/choices';
import { DateRangeSheet } from '../../ui/date-range-sheet';
import { Select } from '../../ui/select';
import { Row, Stack } from '../../ui/stack';
import { useLayout } from '../../ui/theme';
import { calendarRanges } from './calendar-ranges';

const periods = [
  ...presetDays.map((days) => ({
    value: days as number | 'custom',
    label: `${days} days`,
    short: `${days}d`,
  })),
  { value: 'custom' as const, label: 'Custom' },
];

const comparisons = [
  { value: 'previous', label: 'Previous period' },
  { value: 'year', label: 'Same period last year' },
] as const;

/** `shown` is the range on screen, from which a custom one starts. */
export function PeriodControls({ shown }: { shown?: DayRange }) {
  const { phone } = useLayout();
  const period = usePeriod();
  const compare = useCompare();
  // Set while the calendar is open.
  const [today, setToday] = useState<string>();

  function chooseRange(range: DayRange) {
    choosePeriod(range);
    setToday(undefined);
  }

  return (
    <Row wrap>
      <Stack style={{ flexGrow: phone ? 1 : 0, maxWidth: '100%' }}>
        <Segmented
          label="Period"
          options={periods}
          value={'days' in period ? period.days : 'custom'}
          onChange={(days) =>
            typeof days === 'number' ? choosePeriod({ days }) : setToday(dayOf(new Date()))
          }
        />
      </Stack>
      <Chip
        label="Compare"
        icon={compare ? Check : GitCompareArrows}
        selected={!!compare}
        onPress={() => setCompare(compare ? null : 'previous')}
      />
      {compare && (
        <Select
          filter
          neutral
          label="Compare with"
          options={comparisons}
          value={compare}
          onChange={setCompare}
        />
      )}
      {!!today && (
        <DateRangeSheet
          open
          onClose={() => setToday(undefined)}
          value={shown}
          onChange={chooseRange}
          earliest={addDays(today, -HISTORY_DAYS)}
          latest={today}
        >
          <Row wrap>
            {calendarRanges(today).map(({ label, range }) => (
              <Chip key={label} label={label} onPress={() => chooseRange(range)} />
            ))}
          </Row>
        </DateRangeSheet>
      )}
    </Row>
  );
}
