import { useServerInfo } from '../../platform/session';
import { AppleButton } from './apple-button';

export const AppleSignIn = () =>
  useServerInfo().data?.providers.includes('apple') ? <AppleButton intent="signIn" /> : null;
