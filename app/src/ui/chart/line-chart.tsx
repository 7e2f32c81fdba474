import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { formatDay, formatNumber } from '../../platform/format';
import { Button } from '../button';
import { lazyPart, LoadFailed } from '../lazy-part';
import { Skeleton } from '../skeleton';
import { Row, Stack } from '../stack';
import { Table, type Column } from '../table';
import { Text } from '../text';
import { useColors, useLayout } from '../theme';
import { tint } from '../tokens';
import { settledCount, type ChartData } from './chart-data';
import { chartOption, indexAt, plotInsets, positionOf } from './chart-option';
import { ChartTooltip, Rule, SeriesKey } from './chart-tooltip';

const lazyPlot = lazyPart(() => import('./plot'));

interface Props extends ChartData {
  /** What it shows, for screen readers: "Calls by day". */
  label: string;
  /** The table's first column. */
  dayTitle?: string;
  height?: number;
}

export function LineChart({ label, dayTitle = 'Day', height, ...data }: Props) {
  const { desktop } = useLayout();
  const [asTable, setAsTable] = useState(false);
  const { days, series, provisionalAfter, markers = [] } = data;
  const hasProvisional = !!provisionalAfter && days.some((day) => day > provisionalAfter);
  return (
    <Stack gap={4}>
      {asTable ? (
        <ChartTable label={label} dayTitle={dayTitle} data={data} />
      ) : (
        <Drawing label={label} data={data} height={height ?? (desktop ? 320 : 220)} />
      )}
      <Row justify="space-between" style={{ marginBottom: -8 }}>
        <Row wrap grow style={{ columnGap: 16, rowGap: 4 }}>
          {series.map((one) => (
            <Row key={one.label} style={{ maxWidth: '100%' }}>
              <SeriesKey series={one} />
              <Text variant="caption" tone="muted">
                {one.label}
              </Text>
            </Row>
          ))}
          {hasProvisional && (
            <Text variant="caption" tone="muted">
              Dashed days are provisional: Google is still counting.
            </Text>
          )}
          {markers.length > 0 && (
            <Text variant="caption" tone="maps">
              Upright lines mark events.
            </Text>
          )}
        </Row>
        <Button
          variant="quiet"
          label={asTable ? 'Show chart' : 'Show table'}
          onPress={() => setAsTable(!asTable)}
        />
      </Row>
    </Stack>
  );
}

function Drawing({ label, data, height }: { label: string; data: ChartData; height: number }) {
  const colors = useColors();
  const { part, failed } = lazyPlot.usePart();
  const [width, setWidth] = useState(0);
  const [pointed, setPointed] = useState<number | null>(null);
  // Callers build their arrays anew on each render, and drawing costs far more than comparing.
  const json = JSON.stringify(data);
  const option = useMemo(
    () => chartOption(JSON.parse(json) as ChartData, colors, width),
    [json, colors, width],
  );
  const count = data.days.length;
  const settled = settledCount(data.days, data.provisionalAfter);
  const touch = (event: GestureResponderEvent) =>
    setPointed(indexAt(event.nativeEvent.locationX, width, count));

  if (failed) return <LoadFailed onRetry={lazyPlot.preload} />;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. Choose Show table for its values.`}
      style={{ height }}
      // A hidden screen measures 0, and keeps its drawing for when it returns.
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || width)}
    >
      {settled < count && width > 0 && (
        <View
          style={{
            position: 'absolute',
            ...plotInsets,
            left: positionOf(Math.max(0, settled - 1), width, count),
            backgroundColor: tint(colors.outline),
          }}
        />
      )}
      <View style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}>
        {part && width > 0 ? (
          <part.Plot option={option} width={width} height={height} />
        ) : (
          <Skeleton height={height} />
        )}
      </View>
      {data.markers?.map(({ day }, order) => {
        const index = data.days.indexOf(day);
        return (
          index >= 0 && <Rule key={order} x={positionOf(index, width, count)} color={colors.maps} />
        );
      })}
      {pointed !== null && <ChartTooltip data={data} index={pointed} width={width} />}
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        onResponderTerminate={() => setPointed(null)}
        onPointerMove={(event) => setPointed(indexAt(event.nativeEvent.offsetX, width, count))}
        onPointerLeave={(event) => event.nativeEvent.pointerType === 'mouse' && setPointed(null)}
      />
    </View>
  );
}

function ChartTable({
  label,
  dayTitle,
  data,
}: {
  label: string;
  dayTitle: string;
  data: ChartData;
}) {
  const { days, series, provisionalAfter, markers = [] } = data;
  const rows = days.map((day, index) => ({ day, index }));
  const columns: Column<(typeof rows)[number]>[] = [
    {
      key: 'day',
      title: dayTitle,
      sortBy: ({ index }) => index,
      cell: ({ day }) =>
        [
          formatDay(day, 'long'),
          ...(provisionalAfter && day > provisionalAfter ? ['provisional'] : []),
          ...markers.filter((marker) => marker.day === day).map((marker) => marker.label),
        ].join(' · '),
    },
    ...series.map(({ label: title, values }) => ({
      key: title,
      title,
      numeric: true,
      width: 88,
      sortBy: ({ index }: { index: number }) => values[index] ?? null,
      cell: ({ index }: { index: number }) => formatNumber(values[index] ?? null),
    })),
  ];
  return <Table label={label} rows={rows} columns={columns} keyOf={({ index }) => String(index)} />;
}
