import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { formatNumber } from '../platform/format';
import { useColors } from './theme';

export function Stars({ rating, size = 16 }: { rating: number; size?: number }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatNumber(rating)} out of 5 stars`}
      style={{ flexDirection: 'row', gap: 2 }}
    >
      {[1, 2, 3, 4, 5].map((star) => {
        const lit = star <= Math.round(rating);
        return (
          <Star
            key={star}
            size={size}
            color={lit ? colors.warning : colors.outline}
            fill={lit ? colors.warning : 'none'}
          />
        );
      })}
    </View>
  );
}
