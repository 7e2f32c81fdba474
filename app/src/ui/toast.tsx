import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { createSignal } from './signal';
import { Row } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { overlayShadow, radius } from './tokens';

const kinds = {
  positive: { icon: CircleCheck, showMs: 3500 },
  negative: { icon: CircleAlert, showMs: 8000 },
};

const shown = createSignal<{ message: string; tone: keyof typeof kinds } | null>(null);

export function toast(message: string, tone: keyof typeof kinds = 'positive') {
  shown.set({ message, tone });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const current = shown.useValue();
  const colors = useColors();
  const bottom = useSafeAreaInsets().bottom + 88;
  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(() => shown.set(null), kinds[current.tone].showMs);
    return () => clearTimeout(timer);
  }, [current]);
  return (
    <View
      aria-live="polite"
      style={{
        position: 'absolute',
        left: 16,
        right: 16,
        bottom,
        alignItems: 'center',
        pointerEvents: 'none',
      }}
    >
      {current && (
        <Row
          gap={12}
          style={[
            { maxWidth: 480, padding: 16, borderRadius: radius.card, boxShadow: overlayShadow },
            { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
          ]}
        >
          <Icon icon={kinds[current.tone].icon} tone={current.tone} />
          <Text variant="label">{current.message}</Text>
        </Row>
      )}
    </View>
  );
}
