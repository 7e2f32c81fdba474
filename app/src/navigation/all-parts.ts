import type { ComponentType } from 'react';

import { accountParts } from '../features/account/parts';
import { alertsParts } from '../features/alerts/parts';
import { answersParts } from '../features/answers/parts';
import { authParts } from '../features/auth/parts';
import { dashboardParts } from '../features/dashboard/parts';
import { fixesParts } from '../features/fixes/parts';
import { growthParts } from '../features/growth/parts';
import { locationsParts } from '../features/locations/parts';
import { ordersParts } from '../features/orders/parts';
import { reportsParts } from '../features/reports/parts';
import { reviewsParts } from '../features/reviews/parts';
import { scoreParts } from '../features/score/parts';
import { settingsParts } from '../features/settings/parts';
import { sitesParts } from '../features/sites/parts';
import { teamParts } from '../features/team/parts';
import type { Slots } from './feature';

/**
 * Everything beyond the first screens, as one chunk: Expo loads whatever two lazy chunks share
 * at start. Slots are filled in this order.
 */
export const features: { screens: Record<string, ComponentType | undefined>; slots?: Slots }[] = [
  authParts,
  dashboardParts,
  locationsParts,
  settingsParts,
  scoreParts,
  sitesParts,
  growthParts,
  fixesParts,
  answersParts,
  alertsParts,
  reviewsParts,
  ordersParts,
  teamParts,
  reportsParts,
  accountParts,
];
