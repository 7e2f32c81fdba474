import { screen } from '../../navigation/feature';

export const reportsScreens = {
  Reports: screen({
    path: 'reports',
    title: 'Reports',
    tab: 'Dashboard',
    needs: 'locations',
    follows: 'period',
  }),
  Branding: screen({ path: 'settings/branding', title: 'Report branding' }),
};
