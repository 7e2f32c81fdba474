import { Slot } from '../../navigation/slot';
import { Screen } from '../../ui/screen';

export const SettingsScreen = () => (
  <Screen narrow>
    <Slot name="workspaceSwitcher" />
    <Slot name="settings" />
  </Screen>
);
