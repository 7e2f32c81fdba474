import { View, type DimensionValue } from 'react-native';

import { Stack } from './stack';
import { useColors } from './theme';
import { radius } from './tokens';

export function Skeleton({ height = 20, width }: { height?: number; width?: DimensionValue }) {
  const backgroundColor = useColors().divider;
  return (
    <View style={{ height, width, backgroundColor, borderRadius: radius.control, opacity: 0.6 }} />
  );
}

export function SkeletonRows({ rows = 3, height = 56, label = 'Loading' }) {
  return (
    <Stack accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rows }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
}
