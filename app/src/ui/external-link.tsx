import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import { Linking, Platform } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Opens a web page outside the app. Anything but an http(s) address stays plain text. */
export function ExternalLink({ url, label }: { url: string; label?: string }) {
  const text = label ?? url.replace(/^https?:\/\//, '').replace(/\/$/, '');
  if (!/^https?:\/\//i.test(url)) return <Text variant="label">{text}</Text>;
  const opening =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => void Linking.openURL(url) };
  return (
    <Touchable
      role="link"
      filled
      {...opening}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        alignSelf: 'flex-start',
        maxWidth: '100%',
        flexShrink: 1,
      }}
    >
      <Text variant="label" tone="accent" numberOfLines={2}>
        {text}
      </Text>
      <Icon icon={ExternalLinkIcon} tone="accent" size={14} />
    </Touchable>
  );
}
