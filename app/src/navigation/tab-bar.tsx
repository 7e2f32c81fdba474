import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Sprout from 'lucide-react-native/icons/sprout';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconShape } from '../ui/icon';
import { Logo } from '../ui/logo';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { useColors, useLayout } from '../ui/theme';
import { radius } from '../ui/tokens';
import { Touchable } from '../ui/touchable';
import type { TabName } from './feature';
import { go } from './go';
import { screens, tabNames } from './screens';

const icons: Record<TabName, IconShape> = {
  Dashboard: ChartLine,
  Score: Gauge,
  Reviews: MessageSquare,
  Seo: SearchCheck,
  Growth: Sprout,
};

/** Bottom tabs on a phone, a rail from 768 and a sidebar from 1100. */
export function TabBar({ active }: { active?: string }) {
  const colors = useColors();
  const { phone, desktop } = useLayout();
  const insets = useSafeAreaInsets();
  const frame: ViewStyle = phone
    ? { borderTopWidth: 1, paddingBottom: insets.bottom }
    : {
        borderRightWidth: 1,
        width: (desktop ? 240 : 88) + insets.left,
        paddingLeft: insets.left,
        paddingTop: insets.top,
      };
  const item: ViewStyle = desktop
    ? { flexDirection: 'row', gap: 12, paddingHorizontal: 12 }
    : { gap: 4, paddingVertical: 8, ...(phone && { flexGrow: 1, minWidth: 60 }) };

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[{ backgroundColor: colors.surface, borderColor: colors.divider }, frame]}
    >
      {!phone && (
        <Row
          gap={12}
          justify={desktop ? 'flex-start' : 'center'}
          style={{ height: 64, paddingHorizontal: 20 }}
        >
          <Logo size={28} />
          {desktop && <Text variant="section">Local SEO</Text>}
        </Row>
      )}
      <View
        role="tablist"
        style={phone ? { flexDirection: 'row' } : { gap: 4, padding: desktop ? 12 : 4 }}
      >
        {tabNames.map((name) => {
          const selected = name === active;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => go(name)}
              style={[
                { alignItems: 'center', borderRadius: phone ? 0 : radius.control },
                item,
                selected && !phone && { backgroundColor: colors.selected },
              ]}
            >
              <Icon icon={icons[name]} tone={tone} size={22} />
              <Text
                variant={desktop ? 'label' : 'caption'}
                tone={tone}
                bold={selected}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {screens[name].title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
