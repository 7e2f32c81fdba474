import { ALERT_DAYS } from '@local-seo/core/alerts';
import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect } from 'react';

import { goToPath, redirect, useParams } from '../../navigation/go';
import { hasCode } from '../../platform/api';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/skeleton';
import { markRead } from './queries';
import { pathOf } from './target-path';

/** Where a push leads: it marks the alert read, then gives way to what the alert is about. */
export function AlertScreen() {
  const { alertId } = useParams('Alert');
  const alert = useQuery({
    queryKey: ['alert', alertId],
    queryFn: () => markRead(alertId),
    gcTime: 0,
    meta: { persist: false },
  });
  const path = alert.data && pathOf(alert.data.target);
  useEffect(() => {
    if (path) goToPath(path, { replace: true });
  }, [path]);

  return (
    <Screen narrow>
      {hasCode(alert.error, 'not_found') || hasCode(alert.error, 'invalid_input') ? (
        <EmptyState
          icon={BellOff}
          title="This alert is no longer here"
          message={`What it was about has been deleted or archived, or it is more than ${ALERT_DAYS} days old.`}
          action={{ label: 'See all alerts', onPress: () => redirect('Alerts') }}
        />
      ) : (
        <QueryView query={alert}>{() => <SkeletonRows />}</QueryView>
      )}
    </Screen>
  );
}
