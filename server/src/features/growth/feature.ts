import type { Feature } from '../../platform/feature';

export const growthFeature: Feature = {};
