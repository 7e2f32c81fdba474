import { View } from 'react-native';

import { formatDay, formatNumber } from '../../platform/format';
import { Row, Stack } from '../stack';
import { Text } from '../text';
import { useColors } from '../theme';
import { overlayShadow, radius } from '../tokens';
import { toneOf, type ChartData, type ChartSeries } from './chart-data';
import { plotInsets, positionOf } from './chart-option';

export function SeriesKey({ series }: { series: ChartSeries }) {
  const backgroundColor = useColors()[toneOf(series)];
  return (
    <View
      style={{
        width: 14,
        height: series.comparisonDays ? 1.5 : 3,
        borderRadius: 2,
        backgroundColor,
      }}
    />
  );
}

/** A vertical line through the plot. */
export function Rule({ x, color }: { x: number; color: string }) {
  const { top, bottom } = plotInsets;
  return (
    <View
      style={{ position: 'absolute', top, bottom, left: x - 0.5, width: 1, backgroundColor: color }}
    />
  );
}

const WIDTH = 210;

export function ChartTooltip({
  data,
  index,
  width,
}: {
  data: ChartData;
  index: number;
  width: number;
}) {
  const colors = useColors();
  const day = data.days[index];
  if (!day) return null;
  const x = positionOf(index, width, data.days.length);
  const left = x > width / 2 ? Math.max(0, x - WIDTH - 12) : Math.min(width - WIDTH, x + 12);
  const provisional = !!data.provisionalAfter && day > data.provisionalAfter;
  return (
    <>
      <Rule x={x} color={colors.outline} />
      <Stack
        gap={4}
        style={[
          {
            position: 'absolute',
            top: 0,
            left,
            width: WIDTH,
            padding: 12,
            borderRadius: radius.control,
          },
          {
            borderWidth: 1,
            borderColor: colors.divider,
            backgroundColor: colors.surface,
            boxShadow: overlayShadow,
          },
        ]}
      >
        <Text variant="caption" bold>
          {formatDay(day, 'long')}
          {provisional && ' (provisional)'}
        </Text>
        {data.series.map((series) => {
          const earlier = series.comparisonDays?.[index];
          return (
            <Row key={series.label}>
              <SeriesKey series={series} />
              <Text variant="caption" tone="muted" style={{ flex: 1 }}>
                {earlier ? formatDay(earlier, 'long') : series.label}
              </Text>
              <Text variant="label" bold>
                {formatNumber(series.values[index] ?? null)}
              </Text>
            </Row>
          );
        })}
        {data.markers
          ?.filter((marker) => marker.day === day)
          .map((marker, order) => (
            <Text key={order} variant="caption" tone="maps">
              {marker.label}
            </Text>
          ))}
      </Stack>
    </>
  );
}
