import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { queryClient } from './platform/query-cache';
import { store } from './platform/store';
import { Notices } from './ui/sheet';

export const Providers = ({ children }: { children: ReactNode }) => (
  <Provider store={store}>
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        {children}
        <Notices />
      </SafeAreaProvider>
    </QueryClientProvider>
  </Provider>
);
