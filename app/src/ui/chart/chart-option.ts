import { daysBetween } from '@local-seo/core/days';

import { formatCompact, formatDay } from '../../platform/format';
import { tint, type Colors } from '../tokens';
import { axisTop, settledCount, toneOf, type ChartData, type ChartSeries } from './chart-data';

/** The plot's margins, which the pointer's position is measured against too. */
export const plotInsets = { left: 44, right: 20, top: 20, bottom: 26 };

export const indexAt = (x: number, width: number, count: number) => {
  const share = (x - plotInsets.left) / (width - plotInsets.left - plotInsets.right);
  return Math.round(Math.min(1, Math.max(0, share)) * (count - 1));
};

export function positionOf(index: number, width: number, count: number) {
  const share = count > 1 ? index / (count - 1) : 0.5;
  return plotInsets.left + share * (width - plotInsets.left - plotInsets.right);
}

export function chartOption(
  { days, series, provisionalAfter, max }: ChartData,
  colors: Colors,
  width: number,
) {
  const settled = settledCount(days, provisionalAfter);
  const top = max ?? axisTop(Math.max(0, ...series.flatMap(({ values }) => values.map(Number))));
  const axisLabel = { color: colors.muted, fontSize: 12, fontFamily: 'system-ui, sans-serif' };
  const filled = series.filter((one) => !one.comparisonDays).length === 1;

  const peakOf = ({ values }: ChartSeries) => Math.max(0, ...values.slice(0, settled).map(Number));

  /** Of two lines, the upper is named above its peak and the lower under its dip, clear of both. */
  function nameOnLine(one: ChartSeries) {
    const [first, second] = series;
    if (series.length !== 2 || !first || !second) return undefined;
    const upper = one === (peakOf(second) > peakOf(first) ? second : first);
    const known = one.values.slice(0, settled).filter((value) => value !== null);
    const value = upper ? Math.max(...known) : Math.min(...known);
    const index = one.values.indexOf(value);
    // With no room under a dip, the key below the chart has to do.
    if (index < 0 || (!upper && value < top * 0.12)) return undefined;
    const label = {
      ...axisLabel,
      show: true,
      formatter: () => one.label,
      color: colors[toneOf(one)],
      position: upper ? 'top' : 'bottom',
      align: index < days.length / 2 ? 'left' : 'right',
    };
    return { index, label };
  }

  function line(one: ChartSeries, values: ChartSeries['values'], dashed = false) {
    const color = colors[toneOf(one)];
    const named = dashed ? undefined : nameOnLine(one);
    const isGap = (index: number) => (one.values[index] ?? null) === null;
    return {
      type: 'line',
      silent: true,
      z: one.comparisonDays ? 2 : 3,
      symbol: 'circle',
      showAllSymbol: true,
      // A point between two gaps has no line to show it.
      data: values.map((value, index) => {
        const alone = isGap(index - 1) && isGap(index + 1);
        if (index === named?.index) return { value, symbolSize: alone ? 6 : 1, label: named.label };
        return alone ? { value, symbolSize: 6 } : { value, symbol: 'none' };
      }),
      itemStyle: { color },
      lineStyle: {
        color,
        width: one.comparisonDays ? 1.25 : 2,
        type: dashed ? [4, 4] : 'solid',
        opacity: dashed ? 0.55 : 1,
      },
      areaStyle:
        filled && !dashed && !one.comparisonDays ? { color: tint(color), opacity: 1 } : undefined,
    };
  }

  const labels = Math.max(2, Math.floor(width / 110));
  const longSpan = daysBetween(days[0] ?? '', days.at(-1) ?? '') > 330;
  return {
    animation: false,
    grid: { ...plotInsets, outerBoundsMode: 'none' },
    xAxis: {
      type: 'category',
      boundaryGap: days.length === 1,
      data: days.map((day) => formatDay(day, longSpan ? 'month' : 'short')),
      axisLine: { lineStyle: { color: colors.outline } },
      axisTick: { show: false },
      axisLabel: {
        ...axisLabel,
        interval: Math.ceil(days.length / (labels + 1)) - 1,
        hideOverlap: true,
      },
    },
    yAxis: {
      type: 'value',
      min: 0,
      max: top,
      interval: top / (top === 5 ? 5 : 4),
      axisLabel: { ...axisLabel, formatter: formatCompact },
      splitLine: { lineStyle: { color: colors.divider } },
    },
    series: series.flatMap((one) =>
      one.comparisonDays || settled === days.length
        ? [line(one, one.values)]
        : [
            line(one, one.values.slice(0, settled)),
            line(
              one,
              one.values.map((value, index) => (index >= settled - 1 ? value : null)),
              true,
            ),
          ],
    ),
  };
}
