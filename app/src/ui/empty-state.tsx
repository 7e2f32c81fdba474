import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './button';
import { Icon, type IconShape } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { radius } from './tokens';

interface Props {
  icon?: IconShape;
  title: string;
  message?: string;
  /** The one thing to do next. */
  action?: ButtonProps | false;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: Props) {
  const colors = useColors();
  return (
    <Stack align="center" style={{ paddingVertical: 32, paddingHorizontal: 16 }}>
      {icon && (
        <View style={{ padding: 12, borderRadius: radius.pill, backgroundColor: colors.selected }}>
          <Icon icon={icon} tone="accent" size={24} />
        </View>
      )}
      <Text variant="section" heading={2} align="center">
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" align="center" style={{ maxWidth: 440 }}>
          {message}
        </Text>
      )}
      {action && <Button variant="primary" style={{ marginTop: 4 }} {...action} />}
      {children}
    </Stack>
  );
}
