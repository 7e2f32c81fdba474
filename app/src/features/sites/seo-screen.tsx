import type { Site } from '@local-seo/core/api/sites';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';

import { go } from '../../navigation/go';
import { formatNumber, formatRelative, plural } from '../../platform/format';
import { searchItems } from '../../platform/search';
import { useSelection } from '../../platform/selection';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/field';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Table, type Column } from '../../ui/table';
import { Text } from '../../ui/text';
import { useCanManageSites } from './managers-only';
import { isAuditing, useSites } from './queries';
import { SiteAudit } from './site-screen';
import { healthOf } from './wording';

const SEARCHABLE_FROM = 8;

function auditStatus(site: Site) {
  if (isAuditing(site)) return 'Audit running';
  if (site.crawl?.state === 'failed') return 'The last audit failed';
  return site.lastCrawlAt ? `Audited ${formatRelative(site.lastCrawlAt)}` : 'Not audited yet';
}

const counted = (
  key: 'openIssues' | 'fixedIssues' | 'pagesCrawled',
  title: string,
): Column<Site> => ({
  key,
  title,
  numeric: true,
  width: key === 'openIssues' ? 68 : 96,
  hideOnPhone: key !== 'openIssues',
  sortBy: (site) => (site.lastCrawlAt ? site[key] : null),
  cell: (site) => formatNumber(site.lastCrawlAt ? site[key] : null),
});

const columns: Column<Site>[] = [
  {
    key: 'site',
    title: 'Website',
    sortBy: ({ label }) => label,
    cell: (site) => (
      <Stack gap={0}>
        <Text variant="label" bold tone="accent" numberOfLines={2}>
          {site.label}
        </Text>
        <Text variant="caption" tone={site.crawl?.state === 'failed' ? 'negative' : 'muted'}>
          {auditStatus(site)}
        </Text>
      </Stack>
    ),
  },
  {
    key: 'health',
    title: 'Health',
    numeric: true,
    width: 76,
    sortBy: ({ healthScore }) => healthScore,
    cell: ({ healthScore }) => (
      <Badge label={formatNumber(healthScore)} tone={healthOf(healthScore).tone} />
    ),
  },
  counted('openIssues', 'Open'),
  counted('fixedIssues', 'Fixed'),
  counted('pagesCrawled', 'Pages'),
];

/** With one website the tab is its audit; with several, their list. */
export function SeoScreen() {
  const query = useSites(useSelection());
  const canAdd = useCanManageSites();
  const [only, second] = query.data ?? [];
  if (only && !second) return <SiteAudit key={only.id} siteId={only.id} />;

  const add = canAdd && { label: 'Add website', icon: Plus, onPress: () => go('AddSite') };
  return (
    <Screen
      title="SEO"
      subtitle={second ? plural(query.data?.length ?? 0, 'website') : 'Audit and fix your website'}
      actions={second && add && <Button write {...add} />}
    >
      <LastUpdated query={query} />
      <QueryView query={query}>
        {(sites) =>
          sites.length > 0 ? (
            <SiteList sites={sites} />
          ) : (
            <Card>
              <EmptyState
                icon={Globe}
                title={canAdd ? 'Add your website' : 'No website yet'}
                message={
                  canAdd
                    ? 'A free audit reads your pages, gives them a health score and lists what to fix.'
                    : 'A manager can add a website and link it to these locations.'
                }
                action={add && { ...add, write: true }}
              />
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}

function SiteList({ sites }: { sites: Site[] }) {
  const [search, setSearch] = useState('');
  const shown = useMemo(() => searchItems(sites, search, ({ label }) => [label]), [sites, search]);
  return (
    <>
      {(sites.length >= SEARCHABLE_FROM || !!search) && (
        <SearchField label="Search websites" value={search} onChangeText={setSearch} />
      )}
      <Card flush>
        {shown.length === 0 ? (
          <EmptyState title="No website matches" message="Try fewer letters." />
        ) : (
          <Table
            label="Websites"
            rows={shown}
            columns={columns}
            keyOf={({ id }) => id}
            initialSort={{ key: 'health', descending: false }}
            onRowPress={({ id }) => go('Site', { siteId: id })}
          />
        )}
      </Card>
    </>
  );
}
