import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { ofetch } from 'ofetch';
import { useSyncExternalStore } from 'react';

import { serverAddress } from './server-address';

const PROBE_EVERY_MS = 4000;

let nextProbe: ReturnType<typeof setTimeout> | undefined;

export const answers = (origin: string) =>
  ofetch<{ status?: string }>(`${origin}/healthz`, { retry: 0, timeout: 8000 }).then(
    // A hotel's login page answers too.
    (health) => health.status === 'ok',
    () => false,
  );

/** "Online" means that our server answers, whatever the device says of its network. */
export async function probeServer() {
  const reachable = await answers(serverAddress());
  onlineManager.setOnline(reachable);
  clearTimeout(nextProbe);
  if (!reachable) nextProbe = setTimeout(() => void probeServer(), PROBE_EVERY_MS);
}

export function watchConnection() {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => NetInfo.addEventListener(() => void probeServer()));
}

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
