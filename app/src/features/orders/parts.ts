import type { Parts } from '../../navigation/feature';
import type { ordersScreens } from './screens';

export const ordersParts: Parts<typeof ordersScreens> = { screens: {}, slots: {} };
