import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors } from './theme';
import type { Tone } from './tokens';

/** Import each from `lucide-react-native/icons/<name>`: the package's root holds them all. */
export type IconShape = LucideIcon;

interface Props {
  icon: IconShape;
  tone?: Tone | 'onAccent';
  size?: number;
}

/** Decorative: the words beside it, or its button's label, carry the meaning. */
export function Icon({ icon: Shape, tone = 'muted', size = 20 }: Props) {
  return (
    <View aria-hidden>
      <Shape color={useColors()[tone]} size={size} />
    </View>
  );
}
