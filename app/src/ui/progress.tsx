import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from './text';
import { useColors, useLayout } from './theme';
import { radius, type Tone } from './tokens';

interface Props {
  /** For screen readers. */
  label: string;
  value: number;
  max?: number;
  tone?: Tone;
}

const shareOf = (value: number, max: number) =>
  max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;

export function ProgressBar({ label, value, max = 100, tone = 'accent' }: Props) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      // Phones take only whole numbers here.
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(value)}
      style={{
        height: 8,
        borderRadius: radius.pill,
        overflow: 'hidden',
        backgroundColor: colors.divider,
      }}
    >
      <View
        style={{ flex: 1, width: `${100 * shareOf(value, max)}%`, backgroundColor: colors[tone] }}
      />
    </View>
  );
}

interface RingProps extends Omit<Props, 'value' | 'max'> {
  /** From 0 to 100, or null for no score. */
  value: number | null;
  size?: number;
  /** Under the number. */
  caption?: ReactNode;
}

export function Ring({ label, value, tone = 'accent', caption, size: baseSize = 148 }: RingProps) {
  const colors = useColors();
  const size = baseSize * Math.min(useLayout().fontScale, 2);
  const strokeWidth = size / 13;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    fill: 'none',
    strokeWidth,
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${value === null ? 'none yet' : `${value} out of 100`}`}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.divider} />
          {!!value && (
            <Circle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[length * shareOf(value, 100), length]}
            />
          )}
        </Svg>
      </View>
      <Text variant={baseSize >= 120 ? 'score' : baseSize >= 80 ? 'metric' : 'label'} bold>
        {value ?? '–'}
      </Text>
      {!!caption && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}
