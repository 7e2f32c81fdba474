import { groupInputSchema, type Group } from '@local-seo/core/api/locations';
import Folder from 'lucide-react-native/icons/folder';
import { useEffect, useState } from 'react';

import { goBackTo, useParams } from '../../navigation/go';
import { Slot } from '../../navigation/slot';
import { useUnsavedGuard } from '../../navigation/use-unsaved-guard';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/empty-state';
import { TextField } from '../../ui/field';
import { FormError, useForm } from '../../ui/form';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { toast } from '../../ui/toast';
import { useWrite } from '../../ui/use-write';
import { LocationPicker } from './location-picker';
import { api, useGroups } from './queries';

export function GroupScreen() {
  const { groupId } = useParams('Group');
  const query = useGroups();
  const canManage = useCan('manager', { wholeWorkspace: true });
  const group = query.data?.find(({ id }) => id === groupId);
  if (canManage && (group || groupId === 'new')) return <GroupEditor key={groupId} group={group} />;
  return (
    <Screen narrow>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={Folder}
            title={canManage ? 'This group no longer exists' : 'Only a manager can change groups'}
            action={{ label: 'See all groups', onPress: () => goBackTo('Groups') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function GroupEditor({ group }: { group?: Group }) {
  const [done, setDone] = useState(false);
  const form = useForm({
    schema: groupInputSchema,
    initial: { name: group?.name ?? '', locationIds: group?.locationIds ?? [] },
    async submit(body) {
      await (group
        ? api('PATCH /groups/{groupId}', { params: { groupId: group.id }, body })
        : api('POST /groups', { body }));
      toast('Group saved');
      setDone(true);
    },
  });
  const remove = useWrite(
    (groupId: string) => api('DELETE /groups/{groupId}', { params: { groupId } }),
    {
      success: 'Group deleted',
      onSuccess: () => setDone(true),
    },
  );
  useUnsavedGuard(form.dirty && !done);
  // After a render, so that the guard has let go.
  useEffect(() => {
    if (done) goBackTo('Groups');
  }, [done]);

  async function askToDelete({ id, name }: Group) {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message:
        'Its locations and their data stay. Anyone who sees them only through this group loses access.',
      confirmLabel: 'Delete group',
      danger: true,
    });
    if (agreed) remove.mutate(id);
  }

  const members = form.choice('locationIds');
  return (
    <Screen
      narrow
      footer={
        <>
          <FormError form={form} />
          <Row wrap justify="flex-end">
            {group && (
              <Button
                write
                variant="danger"
                label="Delete"
                busy={remove.isPending}
                onPress={() => askToDelete(group)}
              />
            )}
            <Button
              write
              variant="primary"
              label={group ? 'Save group' : 'Create group'}
              busy={form.busy}
              onPress={form.submit}
            />
          </Row>
        </>
      }
    >
      <TextField
        label="Name"
        autoFocus={!group}
        onSubmitEditing={form.submit}
        {...form.text('name')}
      />
      <Slot name="groupEditor" props={{ locationIds: members.value, onChange: members.onChange }} />
      <LocationPicker {...members} />
    </Screen>
  );
}
