import type { Feature } from '../../platform/feature';

export const scoreFeature: Feature = {};
