import { StatusBar } from 'expo-status-bar';

import { Navigator } from './navigation/navigator';
import { startPlatform } from './platform/start';
import { Providers } from './providers';

startPlatform();

export const App = () => (
  <Providers>
    <StatusBar style="auto" />
    <Navigator />
  </Providers>
);
