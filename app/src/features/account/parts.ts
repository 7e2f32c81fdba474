import type { Parts } from '../../navigation/feature';
import type { accountScreens } from './screens';

export const accountParts: Parts<typeof accountScreens> = { screens: {}, slots: {} };
