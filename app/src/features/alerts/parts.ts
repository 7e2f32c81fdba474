import type { Parts } from '../../navigation/feature';
import type { alertsScreens } from './screens';

export const alertsParts: Parts<typeof alertsScreens> = { screens: {}, slots: {} };
