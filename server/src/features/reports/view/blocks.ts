// A report as worded parts, which the PDF, the client's page and the emails each set in their way.
import type { Brand } from '@local-seo/core/api/reports';

/** A text, and beneath or beside it a change that is coloured by its direction. */
export interface Value {
  text: string;
  change?: { text: string; direction: number };
  url?: string;
}

export interface Tile extends Value {
  label: string;
  detail?: string;
}

export interface LineChart {
  kind: 'line';
  title: string;
  labels: string[];
  /** Null is a gap. */
  values: (number | null)[];
  previous?: (number | null)[];
  /** Values from this index on are provisional. */
  settled?: number;
  top?: number;
}

export interface BarChart {
  kind: 'bars';
  title: string;
  bars: { label: string; value: number }[];
  top: number;
  /** A ring beside the bars, out of 100. */
  ring?: number;
}

export type Chart = LineChart | BarChart;

export interface Table {
  kind: 'table';
  /** `share` is the part of the width. Columns are set to the right unless `isText`. */
  columns: { label: string; share: number; isText?: boolean }[];
  rows: Value[][];
}

export type Block =
  | { kind: 'tiles'; tiles: Tile[] }
  | { kind: 'charts'; charts: Chart[]; height: number }
  | { kind: 'notes'; notes: string[] }
  | Table;

export interface Section {
  title: string;
  subtitle?: string;
  blocks: Block[];
}

export interface ReportView {
  brand: Brand;
  title: string;
  period: string;
  subtitle: string;
  footer: string;
  sections: Section[];
}

export const notes = (...lines: string[]): Block => ({ kind: 'notes', notes: lines });
