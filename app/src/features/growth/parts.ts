import type { Parts } from '../../navigation/feature';
import type { growthScreens } from './screens';

export const growthParts: Parts<typeof growthScreens> = { screens: {}, slots: {} };
