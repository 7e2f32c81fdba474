import type { Feature } from '../../platform/feature';

export const answersFeature: Feature = {};
