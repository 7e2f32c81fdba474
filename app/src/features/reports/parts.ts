import type { Parts } from '../../navigation/feature';
import { BrandingScreen } from './branding-screen';
import { ReportButton } from './entries';
import { ReportsScreen } from './reports-screen';
import type { reportsScreens } from './screens';

export const reportsParts: Parts<typeof reportsScreens> = {
  screens: { Reports: ReportsScreen, Branding: BrandingScreen },
  slots: { dashboardAction: ReportButton },
};
