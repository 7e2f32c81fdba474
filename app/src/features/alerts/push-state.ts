import { askForPush, pushPermission, pushToken, type PushPermission } from '../../platform/push';
import { createSignal } from '../../ui/signal';
import { api } from './queries';

/** `failed`: it is allowed, but this device could not be registered. Null until it is known. */
export const pushState = createSignal<PushPermission | 'failed' | null>(null);

async function register(permission: Promise<PushPermission>) {
  try {
    const answer = await permission;
    if (answer === 'granted') await api('PUT /push-token', { body: { token: await pushToken() } });
    pushState.set(answer);
  } catch {
    pushState.set('failed');
  }
}

/** Gives the server this device's token if pushes are allowed. It never asks. */
export const refreshPush = () => register(pushPermission());

export const enablePush = () => register(askForPush());
