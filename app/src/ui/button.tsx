import { ActivityIndicator, View } from 'react-native';

import { useOnline } from '../platform/online';
import { Icon, type IconShape } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radius, type Tone } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface Common extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  /** It needs the server, so it is disabled offline. */
  write?: boolean;
  busy?: boolean;
}

function usePress({ onPress, write, busy, disabled, ...rest }: Omit<Common, 'label'>) {
  const online = useOnline();
  return {
    ...rest,
    'aria-busy': busy,
    disabled: disabled || busy || (write && !online),
    onPress: () => void onPress(),
  };
}

const labelTones = {
  primary: 'onAccent',
  secondary: 'text',
  quiet: 'accent',
  danger: 'negative',
} as const;

export interface ButtonProps extends Common {
  variant?: keyof typeof labelTones;
  icon?: IconShape;
}

export function Button({ label, variant = 'secondary', icon, style, ...rest }: ButtonProps) {
  const colors = useColors();
  const tone = labelTones[variant];
  return (
    <Touchable
      {...usePress(rest)}
      filled={variant === 'primary'}
      style={[
        { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
        {
          paddingHorizontal: 12,
          paddingVertical: 8,
          borderRadius: radius.control,
          maxWidth: '100%',
        },
        variant !== 'quiet' && {
          paddingHorizontal: 16,
          borderWidth: 1,
          borderColor: variant === 'primary' ? colors.accent : colors.outline,
          backgroundColor: variant === 'primary' ? colors.accent : colors.surface,
        },
        style,
      ]}
    >
      {rest.busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text variant="label" bold tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Common {
  icon: IconShape;
  tone?: Tone;
  /** A number on its corner, such as unread alerts. Say it in `label` too. */
  count?: number;
}

export function IconButton({ label, icon, tone, count, style, ...rest }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      {...usePress(rest)}
      aria-label={label}
      style={[
        { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
        style,
      ]}
    >
      {rest.busy ? (
        <ActivityIndicator aria-hidden color={colors.muted} />
      ) : (
        <Icon icon={icon} tone={tone} size={22} />
      )}
      {!!count && (
        <View
          style={[
            {
              position: 'absolute',
              top: 2,
              right: count > 99 ? -8 : 2,
              minWidth: 18,
              paddingHorizontal: 4,
            },
            { paddingVertical: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
          ]}
        >
          <Text
            variant="caption"
            bold
            tone="onAccent"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
