import type { Parts } from '../../navigation/feature';
import { AlertScreen } from './alert-screen';
import { AlertsButton } from './alerts-button';
import { AlertsScreen } from './alerts-screen';
import { NotificationSettings } from './notification-settings';
import { PushListener } from './push-listener';
import type { alertsScreens } from './screens';

export const alertsParts: Parts<typeof alertsScreens> = {
  screens: { Alerts: AlertsScreen, Alert: AlertScreen },
  slots: { headerButton: AlertsButton, settings: NotificationSettings, root: PushListener },
};
