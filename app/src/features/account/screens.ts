import { screen } from '../../navigation/feature';

export const accountScreens = {
  Account: screen({ path: 'settings/account', title: 'Your account' }),
  DeleteAccount: screen({ path: 'settings/account/delete', title: 'Delete account' }),
};
