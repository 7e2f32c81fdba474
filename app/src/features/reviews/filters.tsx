import { daySchema } from '@local-seo/core/api/common';
import { dayOf, type Day } from '@local-seo/core/days';
import { presetDays, rangeEndingOn } from '@local-seo/core/periods';
import { reviewStatuses } from '@local-seo/core/reviews/reply';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { useParams, useSetParams } from '../../navigation/go';
import { formatRange } from '../../platform/format';
import { useSelection } from '../../platform/selection';
import { useDebounced } from '../../platform/use-debounced';
import { Chip } from '../../ui/choices';
import { DateRangeSheet } from '../../ui/date-range-sheet';
import { SearchField } from '../../ui/field';
import { Select } from '../../ui/select';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useReplySettings, useTeam, type Filter } from './queries';

const ratingOptions = [
  { value: undefined, label: 'Any rating' },
  ...[5, 4, 3, 2].map((stars) => ({ value: `${stars}`, label: `${stars} stars` })),
  { value: '1', label: '1 star' },
  { value: '4,5', label: '4 and 5 stars' },
  { value: '1,2', label: '1 and 2 stars' },
  { value: '1,2,3', label: '3 stars or fewer' },
];

/** The inbox's filters live in its URL. Whatever a link got wrong is left out. */
export function useFilters() {
  const params = useParams('Reviews');
  const setParams = useSetParams('Reviews');
  const [from, to] = [params.since, params.until].map((day) => daySchema.safeParse(day).data);
  const range = from && to && from <= to ? { from, to } : undefined;
  const search = useDebounced(params.search?.trim().slice(0, 200) || undefined);
  const narrowing = {
    status: reviewStatuses.find((status) => status === params.status),
    ratings: ratingOptions.find(({ value }) => value === params.ratings)?.value,
    search,
    ...range,
  };
  return {
    filter: { ...useSelection(), ...narrowing } satisfies Filter,
    range,
    isNarrowed: Object.values(narrowing).some(Boolean),
    clear: () =>
      setParams({
        status: undefined,
        ratings: undefined,
        search: undefined,
        since: undefined,
        until: undefined,
      }),
  };
}

export function Filters({
  filter,
  range,
}: Pick<ReturnType<typeof useFilters>, 'filter' | 'range'>) {
  const { search = '' } = useParams('Reviews');
  const setParams = useSetParams('Reviews');
  /** Today, for as long as the calendar is open. */
  const [today, setToday] = useState<Day>();
  const hasTeam = useTeam().length > 0;
  const { requireApproval } = useReplySettings();
  const statusOptions = [
    { value: undefined, label: 'All reviews' },
    { value: 'unreplied', label: 'Unreplied' },
    { value: 'replied', label: 'Replied' },
    { value: 'unsent', label: 'Drafts and failed' },
    { value: 'mine', label: 'Assigned to me', isHidden: !hasTeam },
    { value: 'awaitingApproval', label: 'Awaiting approval', isHidden: !requireApproval },
    { value: 'removed', label: 'Removed from Google' },
  ].filter(({ value, isHidden }) => !isHidden || value === filter.status);

  function pick(next: typeof range) {
    setParams({ since: next?.from, until: next?.to });
    setToday(undefined);
  }

  return (
    <Row wrap>
      <View style={{ flexGrow: 1, flexBasis: 300, flexShrink: 1 }}>
        <SearchField
          label="Search reviews"
          maxLength={200}
          value={search}
          onChangeText={(text) => setParams({ search: text || undefined })}
        />
      </View>
      <Select
        filter
        label="Status"
        options={statusOptions}
        value={filter.status}
        onChange={(status) => setParams({ status })}
      />
      <Select
        filter
        label="Rating"
        options={ratingOptions}
        value={filter.ratings}
        onChange={(ratings) => setParams({ ratings })}
      />
      <Chip
        label={range ? formatRange(range) : 'Date'}
        selected={!!range}
        trailingIcon={ChevronDown}
        onPress={() => setToday(dayOf(new Date()))}
      />
      {today && (
        <DateRangeSheet
          open
          onClose={() => setToday(undefined)}
          value={range}
          onChange={pick}
          latest={today}
        >
          <Row wrap>
            <Chip label="Any date" selected={!range} onPress={() => pick(undefined)} />
            {presetDays.map((days) => (
              <Chip
                key={days}
                label={`${days} days`}
                onPress={() => pick(rangeEndingOn(today, days))}
              />
            ))}
          </Row>
          <Text variant="caption" tone="muted">
            Days begin and end in UTC.
          </Text>
        </DateRangeSheet>
      )}
    </Row>
  );
}
