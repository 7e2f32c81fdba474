import type { SearchTerms, TermsQuery } from '@local-seo/core/api/answers';
import { describeGoogleProblem } from '@local-seo/core/google-problems';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import { formatDay, formatNumber, plural } from '../../platform/format';
import { useSelection } from '../../platform/selection';
import { useDebounced } from '../../platform/use-debounced';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/field';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Select } from '../../ui/select';
import { SkeletonRows } from '../../ui/skeleton';
import { Grid, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { api } from './api';
import { BrandCard, MoversCard, TermsTable } from './term-cards';

const POLL_MS = 5000;

const kinds = [
  { value: undefined, label: 'All' },
  { value: 'brand', label: 'Brand' },
  { value: 'other', label: 'Non-brand' },
] as const;

const monthName = (month: string) => formatDay(`${month}-01`, 'month');

function coverage({ locations: { total, reported, compared } }: SearchTerms) {
  const share = (count: number) => `${formatNumber(count)} of ${plural(total, 'location')}`;
  return [
    'Google gives rare terms only as a threshold, such as “fewer than 15”. These are in no total, and where one hides a change, the least that it can be is shown.',
    reported < total && `Counts cover ${share(reported)}.`,
    compared > 0 && compared < total && `Changes cover ${share(compared)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function Notices({ problem, month, locations: { pending, total } }: SearchTerms) {
  const trouble = problem && describeGoogleProblem(problem, 'performance');
  return (
    <>
      {trouble && <Banner tone="warning" title={trouble.title} message={trouble.detail} />}
      {!!month && pending > 0 && (
        <Banner
          title={`Still fetching ${formatNumber(pending)} of ${plural(total, 'location')}`}
          message="The counts grow as locations arrive."
        />
      )}
    </>
  );
}

const NoTerms = ({ isPending }: { isPending: boolean }) => (
  <Card>
    <EmptyState
      icon={Search}
      title={isPending ? 'Search terms are on their way' : 'No search terms'}
      message={
        isPending
          ? 'We fetch them within minutes of the daily figures. They will appear here.'
          : 'Google has listed none for this selection. It reports each month a few days after its end.'
      }
    />
  </Card>
);

function Movers({ data }: { data: SearchTerms }) {
  const { desktop } = useLayout();
  const none = (verb: string) =>
    data.locations.compared > 0
      ? `No term clearly ${verb}.`
      : 'There is no earlier month to compare with.';
  return (
    <Grid columns={desktop ? 3 : 1} gap={16}>
      <BrandCard {...data} />
      <MoversCard title="Rising" terms={data.rising} none={none('rose')} />
      <MoversCard title="Falling" terms={data.falling} none={none('fell')} />
    </Grid>
  );
}

export function SearchTermsScreen() {
  const selection = useSelection();
  // Another selection may not have the chosen month, so each starts from its newest.
  const [chosen, choose] = useState<{ month: string; selection: object }>();
  const month = chosen?.selection === selection ? chosen.month : undefined;
  const [kind, setKind] = useState<TermsQuery['kind']>();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim()) || undefined;
  const query = useQuery({
    ...api.query('GET /answers/search-terms', { query: { ...selection, month, kind, search } }),
    placeholderData: keepPreviousData,
    meta: { persist: !search },
    refetchInterval: ({ state }) => (state.data?.locations.pending ? POLL_MS : false),
  });

  const renderTerms = (data: SearchTerms) => (
    <>
      <Movers data={data} />
      <Card
        flush
        title="All terms"
        subtitle={`${data.terms.length < data.matching ? `The largest ${data.terms.length} of ` : ''}${plural(data.matching, 'term')}`}
      >
        <Row wrap style={{ padding: 12 }}>
          <View style={{ flexGrow: 1, flexBasis: 240 }}>
            <SearchField
              label="Find a term"
              maxLength={200}
              value={typed}
              onChangeText={setTyped}
            />
          </View>
          <Segmented label="Kind of term" options={kinds} value={kind} onChange={setKind} />
        </Row>
        {data.terms.length > 0 ? (
          <TermsTable terms={data.terms} />
        ) : (
          <EmptyState title="No terms match" message="Try fewer words, or all kinds." />
        )}
      </Card>
      <Text variant="caption" tone="muted">
        {coverage(data)}
      </Text>
    </>
  );

  const shown = query.data;
  return (
    <Screen
      title="Search terms"
      subtitle="Searches that showed you on Google, by month"
      actions={
        shown?.month && (
          <Select
            filter
            neutral
            label="Month"
            options={shown.months.map((value) => ({ value, label: monthName(value) }))}
            value={shown.month}
            onChange={(next) => choose({ month: next, selection })}
          />
        )
      }
    >
      <LastUpdated query={query} />
      <QueryView query={query} skeleton={<SkeletonRows rows={2} height={240} />}>
        {(data) => (
          <>
            <Notices {...data} />
            {data.month ? renderTerms(data) : <NoTerms isPending={data.locations.pending > 0} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
