import { accountScreens } from '../features/account/screens';
import { alertsScreens } from '../features/alerts/screens';
import { answersScreens } from '../features/answers/screens';
import { authScreens } from '../features/auth/screens';
import { dashboardScreens } from '../features/dashboard/screens';
import { fixesScreens } from '../features/fixes/screens';
import { growthScreens } from '../features/growth/screens';
import { locationsScreens } from '../features/locations/screens';
import { ordersScreens } from '../features/orders/screens';
import { reportsScreens } from '../features/reports/screens';
import { reviewsScreens } from '../features/reviews/screens';
import { scoreScreens } from '../features/score/screens';
import { settingsScreens } from '../features/settings/screens';
import { sitesScreens } from '../features/sites/screens';
import { teamScreens } from '../features/team/screens';
import type { ScreenInfo, TabName } from './feature';

const declared = {
  ...accountScreens,
  ...alertsScreens,
  ...answersScreens,
  ...authScreens,
  ...dashboardScreens,
  ...fixesScreens,
  ...growthScreens,
  ...locationsScreens,
  ...ordersScreens,
  ...reportsScreens,
  ...reviewsScreens,
  ...scoreScreens,
  ...settingsScreens,
  ...sitesScreens,
  ...teamScreens,
};

export type ScreenName = keyof typeof declared;

export type ParamsOf<Name extends ScreenName> = NonNullable<(typeof declared)[Name]['params']>;

export const screens: Record<ScreenName, ScreenInfo> = declared;

export const screenNames = Object.keys(screens) as ScreenName[];

const tabOrder: TabName[] = ['Dashboard', 'Score', 'Reviews', 'Seo', 'Growth'];

export const tabNames = tabOrder.filter((name) => name in screens) as (TabName & ScreenName)[];

export const isTab = (name: string) => tabNames.some((tab) => tab === name);
