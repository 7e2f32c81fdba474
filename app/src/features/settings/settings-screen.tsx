import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';

import { go } from '../../navigation/go';
import { screens } from '../../navigation/screens';
import { Slot } from '../../navigation/slot';
import { signOut, useMe } from '../../platform/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { useSections } from './sections';

export function SettingsScreen() {
  const { user } = useMe();
  const sections = useSections();
  const leave = useWrite(signOut, { refresh: false, onSuccess: () => go('Dashboard') });
  return (
    <Screen narrow>
      <Card flush>
        <ListRow
          icon={UserRound}
          title="Your account"
          subtitle={user.email ?? user.name}
          onPress={() => go('Account')}
        />
      </Card>
      <Slot name="workspaceSwitcher" />
      {Object.entries(sections).map(([title, entries]) => (
        <Stack key={title} gap={8} style={{ marginTop: 8 }}>
          <Text variant="label" tone="muted" bold heading={2}>
            {title}
          </Text>
          <Card flush>
            {entries
              .filter(({ hidden }) => !hidden)
              .map(({ screen, icon, about }) => (
                <ListRow
                  key={screen}
                  icon={icon}
                  title={screens[screen].title}
                  subtitle={about}
                  onPress={() => go(screen)}
                />
              ))}
          </Card>
        </Stack>
      ))}
      <Button
        write
        label="Sign out"
        icon={LogOut}
        busy={leave.isPending}
        onPress={() => leave.mutate()}
        style={{ marginTop: 8 }}
      />
    </Screen>
  );
}
