import { screen } from '../../navigation/feature';

export const settingsScreens = {
  Settings: screen({ path: 'settings', title: 'Settings' }),
  NotFound: screen({ path: '*', title: 'Not found', needs: 'nothing' }),
};
