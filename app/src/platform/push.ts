import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';

export type PushPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const pushPermission = async (): Promise<PushPermission> =>
  toPermission(await Notifications.getPermissionsAsync());

// Android shows nothing, not even its permission prompt, before a channel exists. iOS ignores it.
const createChannel = () =>
  Notifications.setNotificationChannelAsync('alerts', {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });

export async function askForPush(): Promise<PushPermission> {
  await createChannel();
  return toPermission(await Notifications.requestPermissionsAsync());
}

export async function pushToken() {
  await createChannel();
  const projectId = Constants.easConfig?.projectId;
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
}

interface Listeners {
  /** Also called for the tap that started the app. */
  onTap: (data: unknown) => void;
  onReceive: () => void;
}

/** Returns a function that stops listening. */
export function listenForPushes({ onTap, onReceive }: Listeners) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  let handled: string | undefined;
  function tapped(response: Notifications.NotificationResponse | null) {
    const request = response?.notification.request;
    // A cold start can report its tap both ways.
    if (!request || request.identifier === handled) return;
    handled = request.identifier;
    Notifications.clearLastNotificationResponse();
    onTap(request.content.data);
  }
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(tapped),
    Notifications.addNotificationReceivedListener(onReceive),
  ];
  tapped(Notifications.getLastNotificationResponse());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
