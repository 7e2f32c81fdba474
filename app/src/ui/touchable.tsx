import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useColors } from './theme';
import { TARGET } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** It has a colour of its own, so it dims where others are highlighted. */
  filled?: boolean;
}

/** The base of everything that can be tapped: large enough, and visibly hovered and pressed. */
export function Touchable({ style, filled, ...rest }: TouchableProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        { minHeight: TARGET, minWidth: TARGET },
        style,
        (pressed || hovered) && (filled ? { opacity: 0.9 } : { backgroundColor: colors.selected }),
        pressed && { opacity: 0.75 },
        rest.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
