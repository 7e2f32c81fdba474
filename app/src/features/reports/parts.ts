import type { Parts } from '../../navigation/feature';
import type { reportsScreens } from './screens';

export const reportsParts: Parts<typeof reportsScreens> = { screens: {}, slots: {} };
