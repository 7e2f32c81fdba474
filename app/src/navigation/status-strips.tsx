import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useOnline } from '../platform/online';
import { useOptionalMe, useServerInfo } from '../platform/session';
import { Icon, type IconShape } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';
import { tint } from '../ui/tokens';

function Strip({
  icon,
  tone,
  text,
}: {
  icon: IconShape;
  tone: 'accent' | 'warning';
  text: string;
}) {
  const backgroundColor = tint(useColors()[tone]);
  return (
    <Row
      role="status"
      justify="center"
      style={{ backgroundColor, paddingHorizontal: 16, paddingVertical: 6 }}
    >
      <Icon icon={icon} tone={tone} size={14} />
      <Text variant="caption" tone={tone} bold={tone === 'warning'} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Row>
  );
}

/** The server's notice and the offline banner, on every screen. */
export function StatusStrips() {
  const notice = useServerInfo().data?.notice;
  const online = useOnline();
  const offline = useOptionalMe()
    ? 'You are offline. This is saved data, and changes are off until you reconnect.'
    : 'You are offline, or the server cannot be reached.';
  return (
    <>
      {!!notice && <Strip icon={Info} tone="accent" text={notice} />}
      {!online && <Strip icon={WifiOff} tone="warning" text={offline} />}
    </>
  );
}
