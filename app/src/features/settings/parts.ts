import type { Parts } from '../../navigation/feature';
import { ConnectionsScreen } from './connections-screen';
import { NotFoundScreen } from './not-found-screen';
import { SettingsScreen } from './settings-screen';
import type { settingsScreens } from './screens';

export const settingsParts: Parts<typeof settingsScreens> = {
  screens: { Settings: SettingsScreen, Connections: ConnectionsScreen, NotFound: NotFoundScreen },
};
