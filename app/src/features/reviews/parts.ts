import type { Parts } from '../../navigation/feature';
import type { reviewsScreens } from './screens';

export const reviewsParts: Parts<typeof reviewsScreens> = { screens: {}, slots: {} };
