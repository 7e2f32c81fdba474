import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from './theme';

export function Logo({ size = 32 }: { size?: number }) {
  const { accent, onAccent } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Rect width={32} height={32} rx={8} fill={accent} />
        <Path
          d="M16 5a9 9 0 0 0-9 9c0 6 9 13.5 9 13.5S25 20 25 14a9 9 0 0 0-9-9Z"
          fill={onAccent}
        />
        <Path
          d="m11.5 16.5 3-3.5 2.5 2 3.5-4"
          fill="none"
          stroke={accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
