// The table that staff see for each product, on the page and in a spreadsheet.
import {
  contentKindNames,
  detailNames,
  lineStateNames,
  statesOf,
  type GrowthProduct,
} from '@local-seo/core/growth';
import { describeAddress, type ListingDetails } from '@local-seo/core/growth-forms';
import { formatHours } from '@local-seo/core/opening-hours';

import type { Line } from './schema';

/** The headings of the columns that staff can change. The first is the one that we write. */
export const editableHeadings = {
  state: ['State', 'Status'],
  url: ['URL', 'Listing URL', 'Live URL', 'Article URL', 'Published URL'],
  deliveredOn: ['Live since', 'Date', 'Live date', 'Published', 'Published on'],
  attested: ['Checked by hand', 'Attested'],
  note: ['Note to customer'],
  title: ['Title', 'Article'],
  anchor: ['Anchor', 'Anchor text'],
  rating: ['Domain rating', 'Rating', 'DR'],
  provider: ['Rating provider', 'Provider'],
  ratedOn: ['Rated on', 'Rating date'],
  draft: ['Draft'],
};
export type EditableKey = keyof typeof editableHeadings;

export interface Subject {
  orderNumber: number;
  name: string;
  details: ListingDetails | null;
}

export interface Column {
  key: string;
  label: string;
  editable: boolean;
  input?: 'url' | 'date' | 'long';
  choices?: string[];
  /** It is too wide for the other. */
  only?: 'sheet' | 'page';
  value: (line: Line, subject: Subject) => string;
}

/** It starts with a letter, or a spreadsheet would take it for a date. */
export const lineLabel = (orderNumber: number, { number }: Pick<Line, 'number'>) =>
  `L${orderNumber}-${number}`;

export function editableValue(line: Line, key: EditableKey) {
  if (key === 'state') return lineStateNames[line.state];
  return key === 'attested' ? (line.attestedAt ? 'Yes' : 'No') : String(line[key] ?? '');
}

function describeProof({ url, result, reason, findings, checkedAt }: Line) {
  if (!result || !checkedAt) return url ? 'Waiting for the check' : '';
  const differences = Object.entries(findings ?? {}).flatMap(([key, finding]) =>
    finding?.same === false
      ? [`${detailNames[key as keyof typeof detailNames]}: ${finding.value}`]
      : [],
  );
  const text = {
    confirmed: 'Confirmed',
    differs: `Shows ${differences.join('; ')}`,
    missing: `Not found. ${reason}`,
    unchecked: `Could not check. ${reason}`,
  }[result];
  return `${text} (${checkedAt.toISOString().slice(0, 16).replace('T', ' ')} UTC)`;
}

const fixed = (key: string, label: string, value: Column['value'], more?: Partial<Column>) => ({
  key,
  label,
  editable: false,
  value,
  ...more,
});

const editable = (key: EditableKey, more?: Partial<Column>): Column =>
  fixed(key, editableHeadings[key][0]!, (line) => editableValue(line, key), {
    editable: true,
    ...more,
  });

const detail = (label: string, value: (details: ListingDetails) => string) =>
  fixed(label.toLowerCase(), label, (_, { details }) => value(details!), { only: 'sheet' });

const table = (product: GrowthProduct, first: Column[], later: Column[] = []): Column[] => [
  fixed('line', 'Line', (line, { orderNumber }) => lineLabel(orderNumber, line)),
  ...first,
  editable('state', { choices: statesOf[product].map((state) => lineStateNames[state]) }),
  editable('url', { input: 'url' }),
  editable('deliveredOn', { input: 'date' }),
  ...later,
  editable('attested', { choices: ['Yes', 'No'] }),
  editable('note'),
  fixed('reply', 'Customer’s answer', ({ reply }) => reply ?? ''),
  fixed('proof', 'Last check', describeProof),
];

export const columnsOf: Record<GrowthProduct, Column[]> = {
  citations: table('citations', [
    fixed('directory', 'Directory', ({ title }) => title),
    fixed('domain', 'Domain', ({ domain }) => domain ?? '', { only: 'sheet' }),
    fixed('business', 'Business', (_, { name }) => name),
    detail('Address', describeAddress),
    detail('Phone', ({ phone }) => phone),
    detail('Website', ({ website }) => website),
    detail('Hours', ({ hours }) => formatHours(hours)),
  ]),
  authority: table(
    'authority',
    [fixed('target', 'Target', ({ targetUrl }) => targetUrl ?? ''), editable('anchor')],
    [
      editable('title', { label: 'Article' }),
      fixed('rel', 'Rel', ({ rel }) => (rel ? rel.join(' ') || 'none' : '')),
      editable('rating'),
      editable('provider'),
      editable('ratedOn', { input: 'date' }),
    ],
  ),
  content: table('content', [
    fixed('kind', 'Type', ({ kind }) => contentKindNames[kind!]),
    editable('title'),
    fixed('brief', 'Brief', ({ brief }) => brief ?? '', { input: 'long' }),
    editable('draft', { input: 'long', only: 'page' }),
  ]),
};
