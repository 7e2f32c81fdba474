import type { Parts } from '../../navigation/feature';
import { ConnectScreen } from './connect-screen';
import type { authScreens } from './screens';

export const authParts: Parts<Pick<typeof authScreens, 'Connect'>> = {
  screens: { Connect: ConnectScreen },
};
