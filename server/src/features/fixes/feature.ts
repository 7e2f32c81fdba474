import type { Feature } from '../../platform/feature';

export const fixesFeature: Feature = {};
