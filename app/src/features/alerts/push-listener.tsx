import type { PushData } from '@local-seo/core/api/alerts';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { go } from '../../navigation/go';
import { messageOf } from '../../platform/api';
import { currentMe } from '../../platform/identity';
import { useOnline } from '../../platform/online';
import { listenForPushes } from '../../platform/push';
import { queryClient } from '../../platform/query-cache';
import { switchWorkspace } from '../../platform/session';
import { toast } from '../../ui/toast';
import { refreshPush } from './push-state';

// Whatever the push tells of has changed on the server too.
const refreshAll = () => void queryClient.invalidateQueries();

async function openPush({ workspaceId, alertId }: Partial<PushData>) {
  if (workspaceId && workspaceId !== currentMe()?.workspace.id) await switchWorkspace(workspaceId);
  refreshAll();
  if (alertId) go('Alert', { alertId });
  else go('Alerts');
}

function onTap(data: unknown) {
  openPush((data ?? {}) as Partial<PushData>).catch((error: unknown) =>
    toast(messageOf(error), 'negative'),
  );
}

/** Keeps this device registered while someone is signed in, and opens the pushes that they tap. */
export function PushListener() {
  const online = useOnline();
  useEffect(() => listenForPushes({ onTap, onReceive: refreshAll }), []);
  useEffect(() => {
    if (!online) return undefined;
    void refreshPush();
    // The permission may have been changed in the device's settings meanwhile.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPush();
    });
    return () => returns.remove();
  }, [online]);
  return null;
}
