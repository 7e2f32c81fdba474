import { View } from 'react-native';

import { Icon, type IconShape } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { radius, tint, type Tone } from './tokens';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconShape;
}

export function Badge({ label, tone = 'muted', icon }: Props) {
  const backgroundColor = tint(useColors()[tone]);
  return (
    // The outer row keeps the pill to its own width inside a column.
    <View style={{ flexDirection: 'row', maxWidth: '100%' }}>
      <Row
        gap={4}
        style={{
          backgroundColor,
          borderRadius: radius.pill,
          paddingHorizontal: 8,
          paddingVertical: 4,
          flexShrink: 1,
        }}
      >
        {icon && <Icon icon={icon} tone={tone} size={14} />}
        <Text variant="caption" bold tone={tone}>
          {label}
        </Text>
      </Row>
    </View>
  );
}
