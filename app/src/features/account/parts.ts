import type { Parts } from '../../navigation/feature';
import { AccountScreen } from './account-screen';
import { AppleSignIn } from './apple-sign-in';
import { DeleteAccountScreen } from './delete-account-screen';
import type { accountScreens } from './screens';

export const accountParts: Parts<typeof accountScreens> = {
  screens: { Account: AccountScreen, DeleteAccount: DeleteAccountScreen },
  slots: { signIn: AppleSignIn },
};
