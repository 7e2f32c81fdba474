import type { CurrentScore, Score, scoreApi } from '@local-seo/core/api/score';
import { addDays } from '@local-seo/core/days';
import { signals } from '@local-seo/core/score';
import { useQuery } from '@tanstack/react-query';

import { client } from '../../platform/api';
import { formatNumber, formatRange, plural } from '../../platform/format';
import { useSelection } from '../../platform/selection';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/skeleton';
import { Grid, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { LocationScores } from './location-scores';
import { NoScore } from './no-score';
import { ScoreSummary } from './score-summary';
import { ScoreTrend } from './score-trend';
import { SignalCard } from './signal-card';

const api = client<typeof scoreApi>();

const POLL_MS = 10_000;

function subtitleOf({ current, locations }: Score) {
  if (!current) return undefined;
  const week = `Week of ${formatRange({ from: current.week, to: addDays(current.week, 6) })}`;
  if (locations.length === 1) return week;
  const { scored } = current;
  const some = scored < locations.length ? `${formatNumber(scored)} of ` : '';
  return `${week} · average of ${some}${plural(locations.length, 'location')}`;
}

function Scored({ current, trend }: { current: CurrentScore; trend: Score['trend'] }) {
  const { desktop } = useLayout();
  return (
    <>
      <Text variant="label" tone="muted">
        The score measures a location against its own history, not against competitors. 100 means
        that its last 4 weeks match its strongest of the past 26.
      </Text>
      <Stack gap={16} style={desktop && { flexDirection: 'row' }}>
        <ScoreSummary current={current} style={desktop ? { flex: 1 } : undefined} />
        <ScoreTrend trend={trend} style={desktop ? { flex: 2.17 } : undefined} />
      </Stack>
      <Grid columns={desktop ? 3 : 1} gap={16}>
        {signals.map((signal) => (
          <SignalCard key={signal} signal={signal} current={current} />
        ))}
      </Grid>
    </>
  );
}

export function ScoreScreen() {
  const selection = useSelection();
  const query = useQuery({
    ...api.query('GET /score', { query: selection }),
    refetchInterval: ({ state }) =>
      state.data?.locations.some((location) => location.state === 'waiting') ? POLL_MS : false,
  });
  return (
    // Choosing a location from the table starts again at the top of the page.
    <Screen
      key={selection.location ?? selection.group}
      title="Dominance score"
      subtitle={query.data && subtitleOf(query.data)}
    >
      <LastUpdated query={query} />
      <QueryView query={query} skeleton={<SkeletonRows rows={2} height={320} />}>
        {(score) => (
          <>
            {score.current ? (
              <Scored current={score.current} trend={score.trend} />
            ) : (
              <NoScore score={score} />
            )}
            {score.locations.length > 1 && <LocationScores locations={score.locations} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
