import type { Feature } from '../platform/feature';

export const backofficeFeature: Feature = {};
