import type { Feature } from '../../platform/feature';

export const sitesFeature: Feature = {};
