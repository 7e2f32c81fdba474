import type { Metric } from '@local-seo/core/metrics';

import { screen } from '../../navigation/feature';
import type { SelectionParams } from '../../platform/selection-params';

export const dashboardScreens = {
  Dashboard: screen({ path: '', title: 'Dashboard', tab: 'Dashboard', follows: 'period' }),
  Metric: screen<{ metric: Metric } & SelectionParams>({
    path: 'metrics/:metric',
    title: 'Metric',
    tab: 'Dashboard',
    needs: 'locations',
    follows: 'period',
  }),
};
