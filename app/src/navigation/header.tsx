import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { LocationSwitcher } from '../features/locations/location-switcher';
import { useOptionalMe } from '../platform/session';
import { IconButton } from '../ui/button';
import { Logo } from '../ui/logo';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { useColors, useLayout } from '../ui/theme';
import { go, goBack } from './go';
import { isTab, screens, type ScreenName } from './screens';
import { Slot } from './slot';

export function Header({ name }: { name: ScreenName }) {
  const colors = useColors();
  const { phone } = useLayout();
  const me = useOptionalMe();
  const { title, follows } = screens[name];
  const top = isTab(name) || name === 'Import' || name === 'Connect';
  const ready = !!me?.workspace.hasLocations;
  const switcher = ready && (isTab(name) || !!follows);
  const branded = top && !ready;

  return (
    <Row
      role="banner"
      gap={4}
      style={[
        { minHeight: phone ? 56 : 64, paddingHorizontal: phone ? 4 : 12 },
        { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider },
      ]}
    >
      {!isTab(name) && !branded && (
        <IconButton label="Back" icon={ChevronLeft} tone="text" onPress={goBack} />
      )}
      {branded && (
        <View style={{ paddingHorizontal: 8 }}>
          <Logo size={28} />
        </View>
      )}
      <Row grow>
        {switcher ? (
          <LocationSwitcher />
        ) : (
          <Text variant="section" heading={branded ? undefined : 1} numberOfLines={1}>
            {branded ? 'Local SEO' : title}
          </Text>
        )}
      </Row>
      {me && (isTab(name) || branded || !phone) && (
        <>
          {ready && <Slot name="headerButton" />}
          <IconButton label="Settings" icon={Settings} onPress={() => go('Settings')} />
        </>
      )}
    </Row>
  );
}
