import type { Day } from '@local-seo/core/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';

import { Icon } from './icon';
import { useColors } from './theme';
import { radius, TARGET, typeScale } from './tokens';

// The picker thinks in local instants, so days go in and come out by the local calendar.
const toDate = (day?: Day) => (day ? new Date(`${day}T00:00:00`) : undefined);

function toDay(value: DateType): Day | undefined {
  if (!value) return undefined;
  const date = new Date(value.valueOf());
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}

interface Props {
  from?: Day;
  to?: Day;
  earliest?: Day;
  latest?: Day;
  onChange: (range: { from?: Day; to?: Day }) => void;
}

export function Calendar({ from, to, earliest, latest, onChange }: Props) {
  const colors = useColors();
  const label = { ...typeScale.label, color: colors.text };
  const heading = { ...typeScale.body, fontWeight: '600', color: colors.text } as const;
  const chosen = { backgroundColor: colors.accent, borderRadius: radius.control };
  const chosenLabel = { color: colors.onAccent, fontWeight: '600' } as const;
  const arrow = {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return (
    <DateTimePicker
      mode="range"
      firstDayOfWeek={1}
      startDate={toDate(from)}
      endDate={toDate(to)}
      minDate={toDate(earliest)}
      maxDate={toDate(latest)}
      onChange={({ startDate, endDate }) =>
        onChange({ from: toDay(startDate), to: toDay(endDate) })
      }
      components={{ IconPrev: <Icon icon={ChevronLeft} />, IconNext: <Icon icon={ChevronRight} /> }}
      styles={{
        button_prev: arrow,
        button_next: arrow,
        month_selector_label: heading,
        year_selector_label: heading,
        weekday_label: { ...typeScale.caption, color: colors.muted },
        day_label: label,
        month_label: label,
        year_label: label,
        disabled: { opacity: 0.35 },
        range_fill: { backgroundColor: colors.selected },
        selected: chosen,
        selected_label: chosenLabel,
        range_middle: { backgroundColor: 'transparent' },
        range_middle_label: label,
        selected_month: chosen,
        selected_month_label: chosenLabel,
        selected_year: chosen,
        selected_year_label: chosenLabel,
      }}
    />
  );
}
