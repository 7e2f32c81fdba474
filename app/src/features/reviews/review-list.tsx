import type { Review } from '@local-seo/core/api/reviews';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useOnline } from '../../platform/online';
import { Button } from '../../ui/button';
import { QueryView } from '../../ui/query-view';
import { SkeletonRows } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { useSelected } from '../locations/queries';
import type { useReviews } from './queries';
import { ReviewRow } from './review-row';
import { useShortcuts } from './shortcuts';

interface Props {
  query: ReturnType<typeof useReviews>;
  openId: string | undefined;
  onOpen: (reviewId: string) => void;
  onRefresh: () => Promise<unknown>;
  header?: ReactElement;
  empty: ReactElement;
}

export function ReviewList({ query, openId, onOpen, onRefresh, header, empty }: Props) {
  const list = useRef<FlatList<Review>>(null);
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  const showsLocation = useSelected().locations?.length !== 1;
  // Offline, another filter's reviews would stand in for this one's for good.
  const reviews = (query.isPlaceholderData && !online ? undefined : query.data) ?? [];

  /** By time, since the open review may have left the list on being answered. */
  const opened = useRef<Review>(undefined);
  function step(by: 1 | -1) {
    const at = reviews.findIndex(({ id }) => id === openId);
    const left = at < 0 && opened.current?.id === openId ? opened.current : undefined;
    const newer = left ? reviews.filter(({ createdAt }) => createdAt > left.createdAt).length : 0;
    const index = at >= 0 ? at + by : Math.max(0, newer + Math.min(by, 0));
    const review = reviews[index];
    if (!review) return;
    open(review);
    list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }
  function open(review: Review) {
    opened.current = review;
    onOpen(review.id);
  }
  useShortcuts({ j: () => step(1), k: () => step(-1) });

  const loadMore = () =>
    void (query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage());
  function footer() {
    if (!query.hasNextPage) return null;
    if (!online)
      return (
        <Text variant="label" tone="muted" align="center">
          Older reviews will load when you are back online.
        </Text>
      );
    return query.isFetchNextPageError ? (
      <Button label="Load older reviews" onPress={loadMore} />
    ) : (
      <SkeletonRows rows={1} height={96} label="Loading older reviews" />
    );
  }

  // Not FlashList: on the web its recycled rows leave the order in which Tab and screen readers go.
  return (
    <FlatList
      ref={list}
      data={reviews}
      extraData={`${openId}${showsLocation}`}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        const done = () => setRefreshing(false);
        onRefresh().then(done, done);
      }}
      ListHeaderComponent={
        <>
          {header}
          <QueryView query={query} skeleton={<SkeletonRows rows={5} height={96} />}>
            {(loaded) => loaded.length === 0 && empty}
          </QueryView>
        </>
      }
      ListFooterComponent={footer()}
      renderItem={({ item }) => (
        <ReviewRow
          review={item}
          isOpen={item.id === openId}
          showsLocation={showsLocation}
          onPress={() => open(item)}
        />
      )}
    />
  );
}
