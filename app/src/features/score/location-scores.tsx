import type { Score } from '@local-seo/core/api/score';
import { signals } from '@local-seo/core/score';
import { signalLabels } from '@local-seo/core/score-wording';

import { select } from '../../platform/selection';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Grid, Stack } from '../../ui/stack';
import { Table, type Column } from '../../ui/table';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { ScoreChange } from './score-change';

type Location = Score['locations'][number];

const MOVERS = 3;

const stateLabels = { collecting: 'Collecting data', waiting: 'No data from Google' };
const changeOf = ({ scores }: Location) => scores?.change ?? null;
const choose = ({ id }: Location) => select({ location: id });

const pointsColumn = (
  key: 'total' | (typeof signals)[number],
  title: string,
): Column<Location> => ({
  key,
  title,
  numeric: true,
  width: key === 'total' ? 68 : 112,
  hideOnPhone: key !== 'total',
  cell: ({ scores }) => scores?.[key] ?? '–',
  sortBy: ({ scores }) => scores?.[key] ?? null,
});

const columns: Column<Location>[] = [
  {
    key: 'title',
    title: 'Location',
    sortBy: ({ title }) => title,
    cell: ({ title, state }) => (
      <Stack gap={0}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {state !== 'scored' && (
          <Text variant="caption" tone="muted">
            {stateLabels[state]}
          </Text>
        )}
      </Stack>
    ),
  },
  pointsColumn('total', 'Score'),
  {
    key: 'change',
    title: 'In 4 weeks',
    numeric: true,
    width: 96,
    cell: (location) => <ScoreChange short change={changeOf(location)} />,
    sortBy: changeOf,
  },
  ...signals.map((signal) => pointsColumn(signal, signalLabels[signal])),
];

function Movers({
  title,
  sign,
  locations,
}: {
  title: string;
  sign: 1 | -1;
  locations: Location[];
}) {
  const size = (location: Location) => sign * (changeOf(location) ?? 0);
  const movers = locations
    .filter((location) => size(location) > 0)
    .sort((a, b) => size(b) - size(a))
    .slice(0, MOVERS);
  return (
    <Card flush title={title} subtitle="In the last 4 weeks" style={{ flexGrow: 1 }}>
      {movers.map((location) => (
        <ListRow
          key={location.id}
          title={location.title}
          subtitle={`Score ${location.scores?.total}`}
          trailing={<ScoreChange short change={changeOf(location)} />}
          onPress={() => choose(location)}
        />
      ))}
      {movers.length === 0 && (
        <Text variant="label" tone="muted" style={{ padding: 16 }}>
          No location’s score {sign > 0 ? 'rose' : 'fell'}.
        </Text>
      )}
    </Card>
  );
}

export function LocationScores({ locations }: { locations: Location[] }) {
  const { phone } = useLayout();
  // With only a few locations, the table shows the movers at a glance.
  const hasMovers = locations.length > MOVERS && locations.some(changeOf);
  return (
    <>
      {hasMovers && (
        <Grid columns={phone ? 1 : 2} gap={16}>
          <Movers title="Biggest falls" sign={-1} locations={locations} />
          <Movers title="Biggest rises" sign={1} locations={locations} />
        </Grid>
      )}
      <Card flush title="Locations">
        <Table
          label="Scores by location"
          rows={locations}
          columns={columns}
          keyOf={({ id }) => id}
          initialSort={{ key: 'change', descending: false }}
          onRowPress={choose}
        />
      </Card>
    </>
  );
}
