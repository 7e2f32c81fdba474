import type { Parts } from '../../navigation/feature';
import type { sitesScreens } from './screens';

export const sitesParts: Parts<typeof sitesScreens> = { screens: {}, slots: {} };
