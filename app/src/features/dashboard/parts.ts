import type { Parts } from '../../navigation/feature';
import { MetricScreen } from './metric-screen';
import type { dashboardScreens } from './screens';

export const dashboardParts: Parts<Omit<typeof dashboardScreens, 'Dashboard'>> = {
  screens: { Metric: MetricScreen },
};
