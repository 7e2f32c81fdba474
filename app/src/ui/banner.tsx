import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { radius, tint } from './tokens';
import { useAnnouncement } from './use-announcement';

const icons = {
  accent: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  negative: CircleAlert,
};

interface Props {
  tone?: keyof typeof icons;
  title?: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Banner({ tone = 'accent', title, message, action, children }: Props) {
  const color = useColors()[tone];
  useAnnouncement(tone === 'negative' ? (message ?? title) : undefined);
  return (
    <Row
      wrap
      gap={12}
      role={tone === 'negative' ? 'alert' : 'status'}
      style={{
        padding: 12,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: `${color}40`,
        backgroundColor: tint(color),
      }}
    >
      <Row gap={12} align="flex-start" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240 }}>
        <Icon icon={icons[tone]} tone={tone} />
        <Stack gap={4} grow>
          {!!title && (
            <Text variant="label" bold>
              {title}
            </Text>
          )}
          {!!message && <Text variant="label">{message}</Text>}
          {children}
        </Stack>
      </Row>
      {action && <Button {...action} />}
    </Row>
  );
}
