import { AppError } from '@local-seo/core/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { hasCode, messageOf } from '../platform/api';
import { formatDateTime } from '../platform/format';
import { probeServer, useOnline } from '../platform/online';
import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { SkeletonRows } from './skeleton';
import { Text } from './text';

interface Props<T> {
  query: {
    data: T | undefined;
    error: unknown;
    isFetching: boolean;
    isPlaceholderData: boolean;
    refetch: () => unknown;
  };
  /** In the shape of what will come. */
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** The ids in a screen's link go to the server as they are. */
const isBadLink = (error: unknown) =>
  error instanceof AppError && Object.keys(error.fields ?? {}).some((name) => name.endsWith('Id'));

/** A query's loading, offline and error states. Data that is there stays during a refresh. */
export function QueryView<T>({ query, skeleton = <SkeletonRows />, children }: Props<T>) {
  const online = useOnline();
  const { error } = query;
  // Offline, a placeholder would pass another selection's figures off as this one's for good.
  const data = query.isPlaceholderData && !online ? undefined : query.data;
  const retry = { label: 'Try again', onPress: () => query.refetch(), busy: query.isFetching };

  if (hasCode(error, 'not_found') || hasCode(error, 'forbidden') || isBadLink(error)) {
    const message = isBadLink(error) ? 'This link is cut short or mistyped.' : messageOf(error);
    return <EmptyState icon={SearchX} title="Not available" message={message} />;
  }
  if (data !== undefined) {
    return (
      <>
        {!!error && online && !hasCode(error, 'unavailable') && (
          <Banner
            tone="warning"
            title="This may be out of date"
            message={messageOf(error)}
            action={retry}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (!online) {
    return (
      <EmptyState
        icon={WifiOff}
        title="Not saved on this device"
        message="This will load as soon as you are back online."
        action={{ label: 'Try again', variant: 'secondary', onPress: probeServer }}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon={CircleAlert}
        title="This did not load"
        message={messageOf(error)}
        action={retry}
      />
    );
  }
  return skeleton;
}

/** Says how old a query's data is, while offline. */
export function LastUpdated({ query }: { query: { dataUpdatedAt: number } }) {
  if (useOnline() || !query.dataUpdatedAt) return null;
  return (
    <Text variant="label" tone="muted">
      Last updated {formatDateTime(query.dataUpdatedAt)}
    </Text>
  );
}
