import type { Performance } from '@local-seo/core/api/performance';
import { figureNotes } from '@local-seo/core/figure-notes';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { go } from '../../navigation/go';
import { formatAgo, formatRange } from '../../platform/format';
import { probeServer, useOnline } from '../../platform/online';
import { choosePeriod, select, usePeriod, useSelection } from '../../platform/selection';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { Grid, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { PeriodControls } from './period-controls';
import { usePerformance, useRefresh, useSyncStatus } from './queries';
import { SyncNotices } from './sync-notices';

interface Props {
  title: string;
  actions?: ReactNode;
  /** Above the period. */
  top?: ReactNode;
  cards: (performance: Performance) => ReactNode[];
  children: (performance: Performance) => ReactNode;
}

/** What the Dashboard and the metric detail share: period, sync state, cards and their notes. */
export function PerformancePage({ title, actions, top, cards, children }: Props) {
  const { desktop, phone, fontScale } = useLayout();
  const online = useOnline();
  const query = usePerformance();
  const sync = useSyncStatus();
  const refresh = useRefresh();
  const shown = query.isPlaceholderData && !online ? undefined : query.data;
  const columns = desktop ? 4 : phone && fontScale > 1.3 ? 1 : 2;
  const checked = online && shown?.fetchedAt && `Checked with Google ${formatAgo(shown.fetchedAt)}`;

  const skeleton = (
    <Stack gap={16} role="progressbar" aria-label="Loading">
      <Grid columns={columns}>
        {[1, 2, 3, 4].map((key) => (
          <Skeleton key={key} height={116} />
        ))}
      </Grid>
      <Skeleton height={desktop ? 440 : 340} />
    </Stack>
  );

  function renderFigures(performance: Performance) {
    const { total, withData } = performance.locations;
    if (withData === 0) return sync?.pending ? skeleton : <NoFigures locations={total} />;
    const all = cards(performance);
    // An odd card out takes a row of its own, at the top.
    const lead = !desktop && all.length % 2 === 1;
    return (
      // The last figures stay, faded, until those of a new selection arrive.
      <Stack
        gap={16}
        aria-busy={query.isPlaceholderData}
        style={query.isPlaceholderData && { opacity: 0.5 }}
      >
        <Stack>
          {lead && all[0]}
          <Grid columns={desktop ? all.length : columns}>{lead ? all.slice(1) : all}</Grid>
          <Text variant="caption" tone="muted">
            {figureNotes(performance, sync).join(' ')}
          </Text>
        </Stack>
        {children(performance)}
      </Stack>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={
        shown ? [formatRange(shown.range), !phone && checked].filter(Boolean).join(' · ') : ' '
      }
      onRefresh={online ? refresh.mutateAsync : probeServer}
      actions={
        <>
          {actions}
          <IconButton
            write
            label="Refresh"
            icon={RefreshCw}
            busy={refresh.isPending}
            onPress={() => refresh.mutate()}
          />
        </>
      }
    >
      <LastUpdated query={query} />
      {sync && <SyncNotices sync={sync} />}
      {top}
      <PeriodControls shown={shown?.range} />
      <QueryView query={query} skeleton={skeleton}>
        {renderFigures}
      </QueryView>
    </Screen>
  );
}

function NoFigures({ locations }: { locations: number }) {
  const custom = 'from' in usePeriod();
  const { group } = useSelection();
  return (
    <Card>
      {locations === 0 ? (
        <EmptyState
          icon={MapPin}
          title="No locations here"
          message="This selection is empty, or all of its locations are archived."
          action={
            group
              ? { label: 'Show all locations', onPress: () => select({}) }
              : { label: 'Manage locations', onPress: () => go('Locations') }
          }
        />
      ) : (
        <EmptyState
          icon={CalendarX}
          title="No data for these days"
          message="Google has given us nothing for this selection and period."
          action={
            custom && { label: 'Show the last 28 days', onPress: () => choosePeriod({ days: 28 }) }
          }
        />
      )}
    </Card>
  );
}
