import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { whenWorkspaceIsLost } from './api';
import { restoreIdentity } from './identity';
import { keepAppOffline } from './offline-copy';
import { watchConnection } from './online';
import { saveQueries } from './query-cache';
import { refreshMe } from './session';

// Without an answer the remembered user stands, and the offline banner says why.
const checkSession = () => void refreshMe().catch(() => {});

/** Runs once, before the first screen. */
export function startPlatform() {
  restoreIdentity();
  keepAppOffline();
  watchConnection();
  whenWorkspaceIsLost(checkSession);
  checkSession();
  onlineManager.subscribe((online) => online && checkSession());
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') checkSession();
    else saveQueries();
  });
}
