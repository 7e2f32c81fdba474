import Folder from 'lucide-react-native/icons/folder';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';

import { go } from '../../navigation/go';
import { Slot } from '../../navigation/slot';
import { plural } from '../../platform/format';
import { signOut, useMe } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useWrite } from '../../ui/use-write';
import { useGroups, useLocations } from '../locations/queries';
import { ConnectionsCard } from './connections-card';

export function SettingsScreen() {
  const { user, workspace } = useMe();
  const locations = useLocations().data;
  const groups = useGroups().data;
  const leave = useWrite(signOut, { refresh: false, onSuccess: () => go('Dashboard') });
  return (
    <Screen narrow>
      <Card
        title={user.name ?? user.email ?? 'Your account'}
        subtitle={(user.name !== user.email && user.name && user.email) || undefined}
        action={
          <Button
            write
            label="Sign out"
            icon={LogOut}
            busy={leave.isPending}
            onPress={() => leave.mutate()}
          />
        }
        style={{ paddingVertical: 24 }}
      />
      <Slot name="workspaceSwitcher" />
      <Card flush>
        <ListRow
          icon={MapPin}
          title="Locations"
          subtitle={locations && plural(locations.length, 'active location')}
          onPress={() => go('Locations')}
        />
        <ListRow
          icon={Folder}
          title="Groups"
          subtitle={
            groups &&
            (groups.length > 0 ? plural(groups.length, 'group') : 'Total a client, region or brand')
          }
          onPress={() => go('Groups')}
        />
      </Card>
      {!workspace.limited && <ConnectionsCard />}
      <Slot name="settings" />
    </Screen>
  );
}
