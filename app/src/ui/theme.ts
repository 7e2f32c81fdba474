import { Appearance, useWindowDimensions } from 'react-native';

import { createSignal } from './signal';
import { palettes } from './tokens';

// One listener for all: on the web, `useColorScheme` subscribes anew at each render of each text.
const scheme = createSignal(Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => scheme.set(colorScheme));

export const useColors = () => palettes[scheme.useValue() === 'dark' ? 'dark' : 'light'];

/** Phone below 768, with a rail from there, desktop from 1100. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const phone = width < 768;
  return { phone, desktop: width >= 1100, gutter: phone ? 16 : 24, fontScale } as const;
}
