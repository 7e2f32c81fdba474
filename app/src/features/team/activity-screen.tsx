import { activityKinds, type ActivityKind } from '@local-seo/core/api/team';
import History from 'lucide-react-native/icons/history';

import { useParams, useSetParams } from '../../navigation/go';
import { formatDateTime } from '../../platform/format';
import { Card } from '../../ui/card';
import type { Option } from '../../ui/choices';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { MoreButton } from '../../ui/more-button';
import { LastUpdated, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Select } from '../../ui/select';
import { Row } from '../../ui/stack';
import { useActivity } from './queries';

const kinds: Option<ActivityKind | undefined>[] = [
  { value: undefined, label: 'All activity' },
  { value: 'reply', label: 'Replies' },
  { value: 'fix', label: 'Fixes' },
  { value: 'order', label: 'Orders' },
  { value: 'access', label: 'Access' },
  { value: 'location', label: 'Locations' },
  { value: 'report', label: 'Reports' },
];

export function ActivityScreen() {
  const params = useParams('Activity');
  const setParams = useSetParams('Activity');
  const kind = activityKinds.find((known) => known === params.kind);
  const activity = useActivity(kind);
  return (
    <Screen narrow>
      <Row>
        <Select
          filter
          label="Type"
          options={kinds}
          value={kind}
          onChange={(chosen) => setParams({ kind: chosen })}
        />
      </Row>
      <LastUpdated query={activity} />
      <QueryView query={activity}>
        {(entries) => (
          <Card flush>
            {entries.length === 0 && (
              <EmptyState
                icon={History}
                title="Nothing yet"
                message="What you and your team do is noted here."
              />
            )}
            {entries.map(({ id, who, summary, locationTitle, at }) => (
              <ListRow
                key={id}
                title={`${who ?? 'Someone'} ${summary}`}
                subtitle={[formatDateTime(at), locationTitle].filter(Boolean).join(' · ')}
              />
            ))}
          </Card>
        )}
      </QueryView>
      <MoreButton label="Show older activity" query={activity} />
    </Screen>
  );
}
