import type { Backlink, WorkOrder } from '@local-seo/core/api/growth';
import { isMarkedAsPaid, shortAddress } from '@local-seo/core/growth';
import { useState } from 'react';

import { formatDay, formatNumber } from '../../platform/format';
import { Card } from '../../ui/card';
import { LineChart } from '../../ui/chart/line-chart';
import { ExternalLink } from '../../ui/external-link';
import { QueryView } from '../../ui/query-view';
import { Select } from '../../ui/select';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Fact } from './facts';
import { isRefunded, LineNotes, StateBadge } from './line-status';
import { PagedCard } from './paged-card';
import { PAID_LINKS } from './product-card';
import { useLinks } from './queries';

type Trend = NonNullable<ReturnType<typeof useLinks>['data']>['trends'][number];
type Rating = Trend['ratings'][number];

const sourceOf = ({ provider, day }: Rating) => `${provider}, ${formatDay(day)}`;

function Ratings({ site, ratings }: Trend) {
  const [first, last] = [ratings[0], ratings.at(-1)];
  if (!first || !last) return <Text tone="muted">Our staff have not recorded a rating yet.</Text>;
  const change = last.rating - first.rating;
  const moved =
    change === 0 ? 'No change' : `${change > 0 ? 'Up' : 'Down'} ${formatNumber(Math.abs(change))}`;
  return (
    <>
      <Row wrap gap={12} align="baseline">
        <Text variant="metric">{formatNumber(last.rating)}</Text>
        <Text variant="label" tone="muted">
          {sourceOf(last)}
          {first !== last && ` · ${moved} since ${formatDay(first.day)}`}
        </Text>
      </Row>
      {first !== last && (
        <LineChart
          label={`Domain rating of ${site}`}
          height={180}
          days={ratings.map(({ day }) => day)}
          series={[
            { label: `Rating by ${last.provider}`, values: ratings.map(({ rating }) => rating) },
          ]}
        />
      )}
    </>
  );
}

function TrendCard({ trends }: { trends: Trend[] }) {
  const [chosen, setChosen] = useState<string>();
  const trend = trends.find(({ siteId }) => siteId === chosen) ?? trends[0];
  if (!trend) return null;
  const options = trends.map(({ siteId, site }) => ({ value: siteId, label: site }));
  return (
    <Card title="Domain rating" subtitle={trends.length === 1 ? trend.site : undefined}>
      {trends.length > 1 && (
        <Select label="Website" options={options} value={trend.siteId} onChange={setChosen} />
      )}
      <Ratings {...trend} />
    </Card>
  );
}

function LinkRow({ link, stopped }: { link: Backlink; stopped: boolean }) {
  const { sourceDomain, url, title, state, anchor, targetUrl, rel, domainRating } = link;
  const source = sourceDomain ?? 'Publisher to be chosen';
  return (
    <Stack gap={8} role="group" aria-label={title || source} style={{ padding: 16 }}>
      <Row gap={12}>
        <Stack gap={0} grow>
          <Text tone={sourceDomain ? 'text' : 'muted'}>{source}</Text>
        </Stack>
        <StateBadge state={state} isStopped={stopped} />
      </Row>
      {!!url && (
        <Row style={{ marginVertical: -12 }}>
          <ExternalLink url={url} label={title || 'Article'} />
        </Row>
      )}
      <Row wrap gap={12} align="flex-start">
        <Fact label="Target" width={200} value={shortAddress(targetUrl)} />
        <Fact label="Anchor" value={anchor ?? '–'} />
        <Fact label="rel" value={rel ? rel.join(' ') || 'none' : '–'} />
        <Fact
          label="Domain rating"
          width={160}
          value={
            domainRating ? `${formatNumber(domainRating.rating)} (${sourceOf(domainRating)})` : '–'
          }
        />
      </Row>
      {state === 'live' && rel && !isMarkedAsPaid(rel) && (
        <Text variant="label" tone="warning">
          The publisher has not marked this link as paid, which Google’s policy requires.
        </Text>
      )}
      <LineNotes line={link} isStopped={stopped} />
    </Stack>
  );
}

export const AuthoritySection = ({ orders }: { orders: WorkOrder[] }) => (
  <QueryView query={useLinks()}>
    {({ links, trends }) => (
      <>
        <PagedCard
          label="links"
          subtitle={PAID_LINKS}
          items={links}
          firstPage={10}
          textsOf={(link) => [link.sourceDomain, link.title, link.anchor, link.targetUrl]}
          statesOf={({ state }) => [state]}
        >
          {(link) => <LinkRow link={link} stopped={isRefunded(orders, link)} />}
        </PagedCard>
        <TrendCard trends={trends} />
      </>
    )}
  </QueryView>
);
