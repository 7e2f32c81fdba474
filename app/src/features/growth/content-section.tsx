import type { ContentItem, WorkOrder } from '@local-seo/core/api/growth';
import { contentKindNames, shortAddress } from '@local-seo/core/growth';

import { go } from '../../navigation/go';
import { formatDay } from '../../platform/format';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { isRefunded, LineNotes, StateBadge } from './line-status';
import { PagedCard } from './paged-card';
import { useContent } from './queries';

export const describePiece = ({ kind, site, state, deliveredOn }: ContentItem) =>
  [contentKindNames[kind], site, state === 'published' && deliveredOn && formatDay(deliveredOn)]
    .filter(Boolean)
    .join(' · ');

const draftsFirst = (a: ContentItem, b: ContentItem) =>
  Number(b.state === 'draft') - Number(a.state === 'draft');

export const ContentSection = ({ orders }: { orders: WorkOrder[] }) => (
  <QueryView query={useContent()}>
    {(items) => (
      <PagedCard
        label="pages"
        items={[...items].sort(draftsFirst)}
        textsOf={({ title, site, url }) => [title, site, url]}
        statesOf={({ state }) => [state]}
      >
        {(item) => (
          <ListRow
            title={item.title}
            subtitle={describePiece(item)}
            onPress={() => go('Piece', { lineId: item.id })}
          >
            <Stack gap={4} style={{ marginTop: 4 }}>
              {!!item.url && (
                <Text variant="label" tone="muted" numberOfLines={1}>
                  {shortAddress(item.url)}
                </Text>
              )}
              <StateBadge state={item.state} isStopped={isRefunded(orders, item)} />
              <LineNotes line={item} isStopped={isRefunded(orders, item)} />
            </Stack>
          </ListRow>
        )}
      </PagedCard>
    )}
  </QueryView>
);
