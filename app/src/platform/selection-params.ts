import { lengthOf } from '@local-seo/core/days';
import { comparisons, MAX_RANGE_DAYS, presetDays } from '@local-seo/core/periods';

import { choosePeriod, select, setCompare } from './selection';

export const selectionParamNames = {
  location: ['location', 'group'],
  period: ['location', 'group', 'days', 'from', 'to', 'compare'],
} as const;

/** What a link may carry. `location=all` selects All, and `compare=off` ends Compare. */
export type SelectionParams = Partial<Record<(typeof selectionParamNames.period)[number], string>>;

const isId = (text = '') => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(text);

const isDay = (text: string) =>
  /^2[01]\d\d-\d\d-\d\d$/.test(text) && new Date(text).toJSON()?.startsWith(text);

/** Leaves out whatever a mangled link got wrong, since the selection is remembered. */
export function applySelectionParams({
  location,
  group,
  days,
  from,
  to,
  compare,
}: SelectionParams) {
  if (location === 'all') select({});
  else if (isId(location)) select({ location });
  else if (isId(group)) select({ group });

  const preset = presetDays.find((length) => String(length) === days);
  if (from && to && isDay(from) && isDay(to) && from <= to) {
    if (lengthOf({ from, to }) <= MAX_RANGE_DAYS) choosePeriod({ from, to });
  } else if (preset) choosePeriod({ days: preset });

  if (compare) setCompare(comparisons.find((comparison) => comparison === compare) ?? null);
}
