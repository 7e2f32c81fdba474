import type { Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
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

const spaceRoles = new Set(['checkbox', 'switch', 'radio', 'tab']);

/** The base of everything that can be tapped: large enough, and visibly hovered and pressed. */
export function Touchable({ style, filled, ...rest }: TouchableProps) {
  const colors = useColors();
  // Browsers expect Space to work on these, and react-native-web gives it to buttons alone.
  const keys = spaceRoles.has(rest.role ?? '') && {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      rest.onPress?.(event);
    },
  };
  return (
    <Pressable
      role="button"
      {...keys}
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
