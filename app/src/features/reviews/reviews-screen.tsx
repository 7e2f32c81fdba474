import type { ReviewSync } from '@local-seo/core/api/reviews';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Download from 'lucide-react-native/icons/download';
import MessageSquare from 'lucide-react-native/icons/message-square';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { go, useParams, useSetParams } from '../../navigation/go';
import { useSelection } from '../../platform/selection';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LastUpdated } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Menu } from '../../ui/select';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { useWrite } from '../../ui/use-write';
import { Filters, useFilters } from './filters';
import { api, useReviews } from './queries';
import { ReviewDetail } from './review-detail';
import { ReviewList } from './review-list';
import { SummaryCard, useStanding } from './summary-card';
import { SyncNotices, useReviewSync } from './sync-notices';

const ask = { label: 'Ask for reviews', icon: QrCode, onPress: () => go('AskForReviews') };

function NoReviews({
  filters,
  sync,
}: {
  filters: ReturnType<typeof useFilters>;
  sync?: ReviewSync;
}) {
  const { status, ratings, search } = filters.filter;
  if (sync?.total === 0) {
    const message = 'Google shares reviews only for profiles that are verified and not suspended.';
    return <EmptyState icon={MessageSquare} title="No verified profile" message={message} />;
  }
  if (sync && sync.done < sync.total && !filters.isNarrowed) {
    return <EmptyState icon={MessageSquare} title="Reviews have not arrived yet" />;
  }
  if (!filters.isNarrowed) {
    const message = 'Share your review link, or put a QR card on the counter.';
    return (
      <EmptyState icon={MessageSquare} title="No reviews yet" message={message} action={ask} />
    );
  }
  const action = {
    label: 'Show all reviews',
    variant: 'secondary',
    onPress: filters.clear,
  } as const;
  return status === 'unreplied' && !ratings && !search && !filters.range ? (
    <EmptyState
      icon={CheckCheck}
      title="All caught up"
      message="No review is waiting for a reply."
      action={action}
    />
  ) : (
    <EmptyState icon={SearchX} title="No reviews match" action={action} />
  );
}

export function ReviewsScreen() {
  const { desktop, phone } = useLayout();
  const { review: openId } = useParams('Reviews');
  const setParams = useSetParams('Reviews');
  const selection = useSelection();
  const filters = useFilters();
  const { filter, range } = filters;
  const query = useReviews(filter);
  const sync = useReviewSync().data;
  const refresh = useWrite(() => api('POST /reviews/sync', { body: selection }));
  const download = useWrite(() => api.download('GET /reviews/export', { query: filter }), {
    refresh: false,
  });
  const check = {
    label: 'Check for new reviews',
    icon: RefreshCw,
    write: true,
    onPress: () => refresh.mutate(),
  };
  const exportCsv = {
    label: 'Export CSV',
    icon: Download,
    write: true,
    onPress: () => download.mutate(),
  };

  // A desktop's link to an open review also opens it where there is no room beside the list.
  const [linkedId] = useState(desktop ? undefined : openId);
  useEffect(() => {
    if (linkedId) go('Review', { reviewId: linkedId });
  }, [linkedId]);

  const top = (
    <>
      <LastUpdated query={query} />
      <SyncNotices sync={sync} />
      <Filters filter={filter} range={range} />
    </>
  );
  const list = (
    <ReviewList
      query={query}
      openId={desktop ? openId : undefined}
      onOpen={(reviewId) =>
        desktop ? setParams({ review: reviewId }) : go('Review', { reviewId })
      }
      onRefresh={() => refresh.mutateAsync()}
      empty={<NoReviews filters={filters} sync={sync} />}
      header={
        desktop ? undefined : (
          <Stack style={{ marginBottom: 12 }}>
            <SummaryCard range={range} />
            {top}
          </Stack>
        )
      }
    />
  );

  return (
    <Screen
      scroll={false}
      title="Reviews"
      subtitle={useStanding(range)}
      actions={
        phone ? (
          <Menu label="More actions" items={[ask, exportCsv, check]} />
        ) : (
          <>
            <IconButton {...check} busy={refresh.isPending} />
            {desktop && !!openId && (
              <Button
                label="Summary"
                icon={ChartColumn}
                onPress={() => setParams({ review: undefined })}
              />
            )}
            <Button {...exportCsv} busy={download.isPending} />
            <Button {...ask} />
          </>
        )
      }
    >
      {desktop && top}
      {desktop ? (
        <Row grow gap={16} align="stretch" style={{ marginBottom: -24 }}>
          <View key={JSON.stringify(filter)} style={{ width: '40%' }}>
            {list}
          </View>
          <ScrollView
            key={openId}
            tabIndex={0}
            style={{ flex: 1 }}
            contentContainerStyle={{ gap: 12, paddingBottom: 24 }}
          >
            {openId ? <ReviewDetail reviewId={openId} /> : <SummaryCard range={range} withChart />}
            {Platform.OS === 'web' && (
              <Text variant="caption" tone="muted" align="center">
                J next · K previous · S suggest · R write · Ctrl or ⌘ + Enter send · Esc leave the
                field
              </Text>
            )}
          </ScrollView>
        </Row>
      ) : (
        <View style={{ flex: 1, marginBottom: phone ? -16 : -24 }}>{list}</View>
      )}
    </Screen>
  );
}
