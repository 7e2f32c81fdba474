import type { SearchTerms, Term } from '@local-seo/core/api/answers';

import { formatNumber, plural } from '../../platform/format';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress';
import { Row, Stack } from '../../ui/stack';
import { Table, type Column } from '../../ui/table';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { SignedCount } from './signed-count';

const TermChange = ({ change }: Pick<Term, 'change'>) =>
  change ? (
    <SignedCount value={change.value} orMore={!change.isExact} />
  ) : (
    <Text variant="label" tone="muted">
      –
    </Text>
  );

/** A threshold is never shown, or added, as a count. */
function TermCount({ count, below }: Term) {
  const fewer = below && `fewer than ${formatNumber(below.threshold)}`;
  const note =
    below &&
    (count === null
      ? below.locations > 1 && `at each of ${plural(below.locations, 'location')}`
      : `and ${fewer} at ${plural(below.locations, 'more location')}`);
  return (
    <>
      <Text variant="label" align="right">
        {count === null ? fewer : formatNumber(count)}
      </Text>
      {!!note && (
        <Text variant="caption" tone="muted" align="right">
          {note}
        </Text>
      )}
    </>
  );
}

export function TermsTable({ terms }: { terms: Term[] }) {
  const { phone } = useLayout();
  const columns: Column<Term>[] = [
    {
      key: 'term',
      title: 'Term',
      sortBy: ({ term }) => term,
      cell: ({ term, isBrand }) => (
        <>
          <Text variant="label" numberOfLines={3}>
            {term}
          </Text>
          {isBrand && (
            <Text variant="caption" tone="accent">
              Brand
            </Text>
          )}
        </>
      ),
    },
    {
      key: 'count',
      title: 'Searches',
      numeric: true,
      width: phone ? 110 : 280,
      sortBy: ({ count }) => count ?? 0,
      cell: (term) => <TermCount {...term} />,
    },
    {
      key: 'change',
      title: 'Change',
      numeric: true,
      width: phone ? 96 : 160,
      sortBy: ({ change }) => change && change.value,
      cell: ({ change }) => <TermChange change={change} />,
    },
  ];
  return (
    <Table
      label="Terms"
      rows={terms}
      columns={columns}
      keyOf={({ term }) => term}
      initialSort={{ key: 'count', descending: true }}
    />
  );
}

export function BrandCard({ brand, other }: SearchTerms) {
  const total = brand.count + other.count;
  const brandShare = total > 0 ? Math.round((100 * brand.count) / total) : 0;
  const sides = [
    { ...brand, title: 'Brand', meaning: 'They searched for your name', share: brandShare },
    {
      ...other,
      title: 'Non-brand',
      meaning: 'They searched for anything else',
      share: 100 - brandShare,
    },
  ];
  return (
    <Card title="Brand and non-brand" style={{ flexGrow: 1 }}>
      {sides.map(({ title, meaning, count, terms, share }) => (
        <Stack key={title} gap={4}>
          <Row wrap justify="space-between">
            <Text variant="label">{title}</Text>
            <Text variant="label" bold>
              {count > 0 ? `${formatNumber(count)} · ${share}%` : 'None counted'}
            </Text>
          </Row>
          {total > 0 && <ProgressBar label={title} value={count} max={total} />}
          <Text variant="caption" tone="muted">
            {meaning} · {plural(terms, 'term')}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

export function MoversCard({ title, terms, none }: { title: string; terms: Term[]; none: string }) {
  return (
    <Card
      title={title}
      subtitle="Since the month before"
      role="region"
      aria-label={title}
      style={{ flexGrow: 1 }}
    >
      {terms.length === 0 && (
        <Text variant="label" tone="muted">
          {none}
        </Text>
      )}
      {terms.map(({ term, change }) => (
        <Row key={term} gap={12}>
          <Text variant="label" numberOfLines={2} style={{ flex: 1 }}>
            {term}
          </Text>
          <TermChange change={change} />
        </Row>
      ))}
    </Card>
  );
}
