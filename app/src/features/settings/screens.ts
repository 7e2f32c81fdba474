import { screen } from '../../navigation/feature';

export const settingsScreens = {
  Settings: screen({ path: 'settings', title: 'Settings' }),
  Connections: screen({ path: 'settings/google', title: 'Google accounts' }),
  NotFound: screen({ path: '*', title: 'Not found', needs: 'nothing' }),
};
