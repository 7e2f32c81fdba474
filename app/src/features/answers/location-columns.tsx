import type { LocationRow } from '@local-seo/core/api/answers';
import { cardMetrics, metricLabels } from '@local-seo/core/metrics';

import { formatNumber, plural } from '../../platform/format';
import { Delta, deltaRank } from '../../ui/delta';
import type { Column } from '../../ui/table';
import { Text } from '../../ui/text';
import { describeLocation, statusLabels } from '../locations/location-wording';

export type SortSide = 'total' | 'change';

const nameColumn = (phone: boolean): Column<LocationRow> => ({
  key: 'title',
  title: 'Location',
  sortBy: (row) => row.title,
  cell: (row) => (
    <>
      <Text variant="label" numberOfLines={phone ? 3 : 1}>
        {row.title}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {[statusLabels[row.status], describeLocation(row)].filter(Boolean).join(' · ')}
      </Text>
    </>
  ),
});

const standingColumns: Column<LocationRow>[] = [
  {
    key: 'score',
    title: 'Score',
    numeric: true,
    width: 68,
    sortBy: (row) => row.score,
    cell: (row) => formatNumber(row.score),
  },
  {
    key: 'rating',
    title: 'Rating',
    numeric: true,
    width: 100,
    sortBy: (row) => row.rating,
    cell: ({ rating, reviews }) => (
      <>
        <Text variant="label">{rating === null ? '–' : `${rating.toFixed(2)} ★`}</Text>
        {reviews !== null && (
          <Text variant="caption" tone="muted" align="right">
            {plural(reviews, 'review')}
          </Text>
        )}
      </>
    ),
  },
  {
    key: 'unanswered',
    title: 'Unanswered',
    numeric: true,
    width: 108,
    sortBy: (row) => row.unanswered,
    cell: (row) => formatNumber(row.unanswered),
  },
];

export const locationColumns = (side: SortSide, phone: boolean) => [
  nameColumn(phone),
  ...cardMetrics.map((metric): Column<LocationRow> => ({
    key: metric,
    title: metricLabels[metric],
    numeric: true,
    width: phone ? 88 : 100,
    sortBy: ({ figures }) =>
      side === 'total' ? figures[metric].total : deltaRank(figures[metric].delta),
    cell: ({ figures }) => (
      <>
        <Text variant="label">{formatNumber(figures[metric].total)}</Text>
        <Delta delta={figures[metric].delta} small />
      </>
    ),
  })),
  ...standingColumns,
];
