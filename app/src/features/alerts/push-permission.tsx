import { useState } from 'react';
import { Linking } from 'react-native';

import { userStorage } from '../../platform/storage';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { enablePush, pushState, refreshPush } from './push-state';

const DECLINED = 'push-invitation-declined';

const invitation = {
  title: 'Hear about it as it happens',
  message: 'Get a notification for a new review or a large swing, even while the app is closed.',
};
const turnOn = { label: 'Turn on notifications', write: true, onPress: enablePush };

/** In the inbox, where its use is plain. The system's own prompt comes only after a yes. */
export function PushInvitation() {
  const state = pushState.useValue();
  const [declined, setDeclined] = useState(() => userStorage.read<boolean>(DECLINED));
  if (state !== 'undetermined' || declined) return null;

  function decline() {
    userStorage.write(DECLINED, true);
    setDeclined(true);
  }
  return (
    <Banner {...invitation}>
      <Row wrap style={{ marginTop: 4 }}>
        <Button variant="primary" {...turnOn} />
        <Button variant="quiet" label="Not now" onPress={decline} />
      </Row>
    </Banner>
  );
}

/** Whether pushes reach this device and, if not, what to do about it. */
export function PushStatus() {
  const state = pushState.useValue();
  if (state === 'undetermined') return <Banner {...invitation} action={turnOn} />;
  if (state === 'denied') {
    return (
      <Banner
        tone="warning"
        title="Notifications are off on this device"
        message="Alerts still reach your inbox. To get them as notifications, open this app in your device’s settings, choose Notifications and allow them."
        action={{ label: 'Open device settings', onPress: () => Linking.openSettings() }}
      />
    );
  }
  if (state === 'failed') {
    return (
      <Banner
        tone="warning"
        title="This device could not be set up for notifications"
        message="Alerts still reach your inbox."
        action={{ label: 'Try again', write: true, onPress: refreshPush }}
      />
    );
  }
  return (
    state && (
      <Text variant="label" tone="muted">
        {state === 'granted'
          ? 'Alerts reach your inbox, and this device as notifications.'
          : 'In a browser, alerts appear under the bell. The phone app also shows them as notifications.'}
      </Text>
    )
  );
}
