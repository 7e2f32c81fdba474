import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';

import { go } from '../../navigation/go';
import { plural } from '../../platform/format';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useGroups } from './queries';

const PURPOSE = 'A group totals one client, region or brand, and appears in the location switcher.';

const create = {
  label: 'New group',
  icon: Plus,
  write: true,
  onPress: () => go('Group', { groupId: 'new' }),
};

export function GroupsScreen() {
  const query = useGroups();
  const canManage = useCan('manager', { wholeWorkspace: true });
  const any = !!query.data?.length;
  return (
    <Screen
      narrow
      subtitle={any ? PURPOSE : undefined}
      actions={any && canManage && <Button variant="primary" {...create} />}
    >
      <QueryView query={query}>
        {(groups) => (
          <Card flush>
            {!any && (
              <EmptyState
                icon={Folder}
                title="No groups yet"
                message={PURPOSE}
                action={canManage && create}
              />
            )}
            {groups.map(({ id, name, locationIds }) => (
              <ListRow
                key={id}
                icon={Folder}
                title={name}
                subtitle={plural(locationIds.length, 'location')}
                onPress={() =>
                  canManage ? go('Group', { groupId: id }) : go('Dashboard', { group: id })
                }
              />
            ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
