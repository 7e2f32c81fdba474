import { screen } from '../../navigation/feature';

export const alertsScreens = {
  Alerts: screen<{ kind?: string; unread?: string }>({ path: 'alerts', title: 'Alerts' }),
  Alert: screen<{ alertId: string }>({ path: 'alerts/:alertId', title: 'Alert' }),
  Notifications: screen({ path: 'settings/notifications', title: 'Notifications' }),
};
