import { ALERT_DAYS } from '@local-seo/core/alerts';
import type { AlertFilter } from '@local-seo/core/api/alerts';
import Bell from 'lucide-react-native/icons/bell';

import { go, useParams, useSetParams } from '../../navigation/go';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chip, type Option } from '../../ui/choices';
import { EmptyState } from '../../ui/empty-state';
import { MoreButton } from '../../ui/more-button';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Select } from '../../ui/select';
import { SkeletonRows } from '../../ui/skeleton';
import { Row } from '../../ui/stack';
import { useWrite } from '../../ui/use-write';
import { AlertRow } from './alert-row';
import { PushInvitation } from './push-permission';
import { api, useAlerts, useUnreadCount } from './queries';

const kinds: Option<AlertFilter['kind']>[] = [
  { value: undefined, label: 'All types' },
  { value: 'review', label: 'Reviews' },
  { value: 'swing', label: 'Swings' },
  { value: 'unusual', label: 'Unusual swings' },
  { value: 'order', label: 'Orders' },
  { value: 'profile', label: 'Profiles' },
];

export function AlertsScreen() {
  const params = useParams('Alerts');
  const setParams = useSetParams('Alerts');
  const kind = kinds.find(({ value }) => value === params.kind)?.value;
  const unread = params.unread === 'true' ? 'true' : undefined;
  const alerts = useAlerts({ kind, unread });
  const hasUnread = useUnreadCount() > 0 || alerts.data?.some(({ read }) => !read);
  const markAll = useWrite(() => api('POST /alerts/read', { body: { kind } }));

  const empty =
    kind || unread ? (
      <EmptyState
        icon={Bell}
        title={unread ? 'You are all caught up' : 'No alerts of this type'}
        action={{
          label: 'Show all alerts',
          variant: 'secondary',
          onPress: () => setParams({ kind: undefined, unread: undefined }),
        }}
      />
    ) : (
      <EmptyState
        icon={Bell}
        title="No alerts"
        message={`New reviews, large swings, profile changes and order updates appear here, and stay for ${ALERT_DAYS} days.`}
        action={{
          label: 'Choose your alerts',
          variant: 'secondary',
          onPress: () => go('Notifications'),
        }}
      />
    );

  return (
    <Screen narrow>
      <PushInvitation />
      <Row wrap>
        <Select
          filter
          label="Type"
          options={kinds}
          value={kind}
          onChange={(kind) => setParams({ kind })}
        />
        <Chip
          label="Unread"
          selected={!!unread}
          onPress={() => setParams({ unread: unread ? undefined : 'true' })}
        />
        <Button
          write
          variant="quiet"
          label="Mark all read"
          disabled={!hasUnread}
          busy={markAll.isPending}
          onPress={() => markAll.mutate()}
          style={{ marginLeft: 'auto' }}
        />
      </Row>
      <LastUpdated query={alerts} />
      <QueryView query={alerts} skeleton={<SkeletonRows rows={5} height={88} />}>
        {(rows) => (
          <Card flush>
            {rows.length === 0 ? empty : rows.map((one) => <AlertRow key={one.id} alert={one} />)}
          </Card>
        )}
      </QueryView>
      <MoreButton label="Show older alerts" query={alerts} />
    </Screen>
  );
}
