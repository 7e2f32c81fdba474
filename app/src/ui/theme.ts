import { useColorScheme, useWindowDimensions } from 'react-native';

import { palettes } from './tokens';

export const useColors = () => palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];

/** Phone below 768, with a rail from there, desktop from 1100. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const phone = width < 768;
  return { phone, desktop: width >= 1100, gutter: phone ? 16 : 24, fontScale } as const;
}
