// Charts as paths and labels, which a PDF and an SVG draw alike.
import { formatCompact, formatNumber } from '@local-seo/core/format';

import type { BarChart, Chart, LineChart } from './blocks';
import { palette } from './palette';

export interface Path {
  d: string;
  color: string;
  /** Without a width, the path is filled. */
  width?: number;
  opacity?: number;
  isDashed?: boolean;
}

export interface TextStyle {
  size: number;
  color?: string;
  bold?: boolean;
  /** Which part of the text stands at its `x`. */
  anchor?: 'start' | 'middle' | 'end';
}

/** `y` is the baseline. */
export interface Label extends TextStyle {
  text: string;
  x: number;
  y: number;
}

interface Frame {
  width: number;
  height: number;
  ink: string;
}

type Shape = Path | Label;

const TOP = 20;
const small = { size: 7, color: palette.muted };
const point = (x: number, y: number) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** The least round, whole step of which four reach `most`. */
function stepFor(most: number) {
  const power = 10 ** Math.floor(Math.log10(Math.max(1, most / 4)));
  const steps = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10].map((factor) => factor * power);
  return steps.find((step) => Number.isInteger(step) && step * 4 >= most)!;
}

/** The indexes of each stretch without a gap. */
function stretches(values: LineChart['values'], from = 0, to = values.length) {
  const found: number[][] = [[]];
  for (let index = Math.max(0, from); index < Math.min(to, values.length); index++) {
    if (values[index] === null) found.push([]);
    else found.at(-1)!.push(index);
  }
  return found.filter((stretch) => stretch.length > 0);
}

function lineChart(chart: LineChart, { width, height, ink }: Frame): Shape[] {
  const { values, previous = [], labels, settled = values.length } = chart;
  const step = stepFor(chart.top ?? Math.max(...[...values, ...previous].map(Number)));
  const [left, bottom, last] = [26, height - 13, values.length - 1];
  const x = (index: number) => left + (width - left - 1) * (last > 0 ? index / last : 0.5);
  const y = (value: number) => bottom - ((bottom - TOP) * value) / (step * 4);
  // Starting with a line of no length makes a lone day a dot.
  const trace = (series: LineChart['values'], stretch: number[]) => {
    const points = stretch.map((index) => point(x(index), y(series[index]!)));
    return `M${points[0]} L${points.join(' L')}`;
  };
  const line = (series: LineChart['values'], style: Omit<Path, 'd'>, from?: number, to?: number) =>
    stretches(series, from, to).map((stretch) => ({ d: trace(series, stretch), ...style }));

  const grid = [0, 1, 2, 3, 4].flatMap((level): Shape[] => {
    const at = y(level * step);
    return [
      { d: `M${point(left, at)} H${width}`, color: palette.divider, width: 0.5 },
      { text: formatCompact(level * step), x: left - 4, y: at + 2.5, anchor: 'end', ...small },
    ];
  });
  const spans = Math.max(1, Math.min(last, Math.floor(width / 90)));
  const ticks = new Set(
    Array.from({ length: spans + 1 }, (_, n) => Math.round((n * last) / spans)),
  );
  const dates = [...ticks].map((index): Label => {
    const anchor =
      last > 0 && index === 0 ? 'start' : last > 0 && index === last ? 'end' : 'middle';
    return { text: labels[index] ?? '', x: x(index), y: height - 2, anchor, ...small };
  });
  const area = stretches(values, 0, settled).map((stretch) => ({
    d: `${trace(values, stretch)} V${bottom} H${x(stretch[0]!)} Z`,
    color: ink,
    opacity: 0.08,
  }));
  const pen = { color: ink, width: last > width / 3 ? 0.8 : 1.5 };
  return [
    ...grid,
    ...dates,
    ...area,
    ...line(previous, { color: palette.faint, width: 0.75 }),
    ...line(values, pen, 0, settled),
    ...(settled <= last ? line(values, { ...pen, isDashed: true }, settled - 1) : []),
  ];
}

function ringOf(score: number, { height, ink }: Frame): Shape[] {
  const [x, y, radius] = [38, (height + TOP) / 2 - 2, 32];
  const at = (turn: number) =>
    point(x + radius * Math.sin(turn * 2 * Math.PI), y - radius * Math.cos(turn * 2 * Math.PI));
  // In two halves, since one arc cannot end where it starts.
  const arc = (turn: number) =>
    `M${at(0)} ${[turn / 2, turn].map((end) => `A${radius} ${radius} 0 0 1 ${at(end)}`).join(' ')}`;
  return [
    { d: arc(1), color: palette.divider, width: 7 },
    ...(score > 0 ? [{ d: arc(score / 100), color: ink, width: 7 }] : []),
    { text: String(score), x, y: y + 8, size: 22, bold: true, anchor: 'middle' },
  ];
}

function barChart({ bars, top, ring }: BarChart, frame: Frame): Shape[] {
  const { width, height, ink } = frame;
  const left = ring === undefined ? 0 : 88;
  const [start, end] = ring === undefined ? [40, width - 36] : [left + 58, width - 22];
  const rows = bars.flatMap(({ label, value }, index): Shape[] => {
    const y = TOP - 2 + ((height - TOP) * (index + 0.5)) / bars.length;
    const bar = (share: number, color: string) => ({
      d: `M${point(start, y)} H${start + (end - start) * share}`,
      color,
      width: 5,
    });
    return [
      { text: label, x: left, y: y + 3, size: 8 },
      bar(1, palette.divider),
      ...(value > 0 ? [bar(value / top, ink)] : []),
      { text: formatNumber(value), x: width, y: y + 3, size: 8, bold: true, anchor: 'end' },
    ];
  });
  return [...(ring === undefined ? [] : ringOf(ring, frame)), ...rows];
}

export const drawChart = (chart: Chart, frame: Frame): Shape[] => [
  { text: chart.title, x: 0, y: 9, size: 8.5, bold: true },
  ...(chart.kind === 'line' ? lineChart(chart, frame) : barChart(chart, frame)),
];
