import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconShape } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { TARGET, type Tone } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children' | 'onPress' | 'style'> {
  title: string;
  subtitle?: string | null;
  icon?: IconShape;
  iconTone?: Tone;
  leading?: ReactNode;
  /** A value or badge, in place of the chevron. */
  trailing?: ReactNode;
  /** Buttons of its own, kept outside the row's target. */
  actions?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

const look = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: TARGET,
  paddingHorizontal: 16,
  paddingVertical: 12,
} as const;

export function ListRow(props: Props) {
  const {
    title,
    subtitle,
    icon,
    iconTone,
    leading,
    trailing,
    actions,
    selected,
    children,
    ...rest
  } = props;
  const colors = useColors();
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={iconTone} /> : leading}
      <Stack gap={0} grow>
        <Text numberOfLines={2}>{title}</Text>
        {!!subtitle && (
          <Text variant="label" tone="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </Stack>
      {trailing === undefined && rest.onPress && !actions ? <Icon icon={ChevronRight} /> : trailing}
    </>
  );
  return (
    <Row gap={0} style={selected && { backgroundColor: colors.selected }}>
      {rest.onPress ? (
        <Touchable {...rest} style={look}>
          {content}
        </Touchable>
      ) : (
        <View style={look}>{content}</View>
      )}
      {!!actions && <Row style={{ paddingRight: 8 }}>{actions}</Row>}
    </Row>
  );
}
