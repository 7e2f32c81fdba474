import type { Parts } from '../../navigation/feature';
import type { teamScreens } from './screens';

export const teamParts: Parts<typeof teamScreens> = { screens: {}, slots: {} };
