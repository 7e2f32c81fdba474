import type { Parts } from '../../navigation/feature';
import type { scoreScreens } from './screens';

export const scoreParts: Parts<typeof scoreScreens> = { screens: {}, slots: {} };
