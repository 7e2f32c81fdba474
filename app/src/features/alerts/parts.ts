import type { Parts } from '../../navigation/feature';
import { AlertScreen } from './alert-screen';
import { AlertsButton } from './alerts-button';
import { AlertsScreen } from './alerts-screen';
import { NotificationsScreen } from './notifications-screen';
import { PushListener } from './push-listener';
import type { alertsScreens } from './screens';

export const alertsParts: Parts<typeof alertsScreens> = {
  screens: { Alerts: AlertsScreen, Alert: AlertScreen, Notifications: NotificationsScreen },
  slots: { headerButton: AlertsButton, root: PushListener },
};
