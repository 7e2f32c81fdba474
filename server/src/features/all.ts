import { backofficeFeature } from '../backoffice/feature';
import type { Feature } from '../platform/feature';
import { accountFeature } from './account/feature';
import { alertsFeature } from './alerts/feature';
import { answersFeature } from './answers/feature';
import { authFeature } from './auth/feature';
import { connectionsFeature } from './connections/feature';
import { fixesFeature } from './fixes/feature';
import { growthFeature } from './growth/feature';
import { locationsFeature } from './locations/feature';
import { ordersFeature } from './orders/feature';
import { performanceFeature } from './performance/feature';
import { reportsFeature } from './reports/feature';
import { reviewsFeature } from './reviews/feature';
import { scoreFeature } from './score/feature';
import { sitesFeature } from './sites/feature';
import { teamFeature } from './team/feature';

export const features: Feature[] = [
  authFeature,
  connectionsFeature,
  locationsFeature,
  performanceFeature,
  scoreFeature,
  alertsFeature,
  reviewsFeature,
  sitesFeature,
  fixesFeature,
  ordersFeature,
  growthFeature,
  answersFeature,
  reportsFeature,
  teamFeature,
  accountFeature,
  backofficeFeature,
];
