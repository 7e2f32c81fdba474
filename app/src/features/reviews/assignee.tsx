import type { Review } from '@local-seo/core/api/reviews';
import { hasRole } from '@local-seo/core/roles';
import { View } from 'react-native';

import { useOnline } from '../../platform/online';
import { Select } from '../../ui/select';
import { useWrite } from '../../ui/use-write';
import { useGroups } from '../locations/queries';
import { api, show, useTeam } from './queries';

export function Assignee({ review }: { review: Review }) {
  const online = useOnline();
  const groups = useGroups().data ?? [];
  const sees = (groupIds: string[] | null) =>
    !groupIds ||
    groups.some(
      ({ id, locationIds }) => groupIds.includes(id) && locationIds.includes(review.locationId),
    );
  const able = useTeam().filter(
    ({ role, groupIds }) => hasRole(role, 'responder') && sees(groupIds),
  );
  const assign = useWrite(
    (userId: string | null) =>
      api('PUT /reviews/{reviewId}/assignee', {
        params: { reviewId: review.id },
        body: { userId },
      }),
    { onSuccess: show },
  );
  if (able.length < 2 && !review.assignee) return null;
  const people = new Map(
    able.map(({ userId, name, email }) => [userId, name ?? email ?? 'A member']),
  );
  if (review.assignee) people.set(review.assignee.userId, review.assignee.name);
  const options = [...people].map(([value, label]) => ({ value, label }));
  return (
    <View style={{ maxWidth: 200 }}>
      <Select<string | null>
        filter
        label="Assigned to"
        options={[{ value: null, label: 'Unassigned' }, ...options]}
        value={review.assignee?.userId ?? null}
        disabled={assign.isPending || !online}
        onChange={assign.mutate}
      />
    </View>
  );
}
