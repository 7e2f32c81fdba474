import type { Parts } from '../../navigation/feature';
import type { fixesScreens } from './screens';

export const fixesParts: Parts<typeof fixesScreens> = { screens: {}, slots: {} };
