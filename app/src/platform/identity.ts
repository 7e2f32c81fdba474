import type { Me } from '@local-seo/core/api/auth';

import { openQueries } from './query-cache';
import { selectionSlice, type SelectionState } from './selection-slice';
import { setSessionToken } from './session-token';
import { userStorage } from './storage';
import { sessionSlice, store } from './store';

export const currentMe = () => store.getState().session.me;

/** Names what one user keeps on the device for one workspace. */
export const scopeOf = (me: Me | null) => me && `${me.user.id}:${me.workspace.id}`;

const selectionKey = (me: Me | null) => `selection:${scopeOf(me)}`;

let selectionOwner: Me | null = null;
let savedSelection: SelectionState | undefined;

store.subscribe(() => {
  const { selection } = store.getState();
  if (!selectionOwner || selection === savedSelection) return;
  savedSelection = selection;
  userStorage.write(selectionKey(selectionOwner), selection);
});

/** Makes the device's cache and selection those of `me`. */
export function setIdentity(me: Me | null) {
  // An expired session leaves its drafts for the same user's return, and for nobody else.
  if (me && userStorage.read<string>('user') !== me.user.id) {
    userStorage.clear();
    userStorage.write('user', me.user.id);
  }
  userStorage.write('me', me ?? undefined);
  if (scopeOf(me) !== scopeOf(currentMe())) {
    openQueries(scopeOf(me));
    selectionOwner = null;
    store.dispatch(selectionSlice.actions.restored(userStorage.read(selectionKey(me))));
    selectionOwner = me;
  }
  store.dispatch(sessionSlice.actions.identified(me));
}

export function restoreIdentity() {
  const me = userStorage.read<Me>('me');
  if (me) setIdentity(me);
}

/** The server no longer knows this session: it expired or was revoked. */
export async function dropIdentity() {
  setIdentity(null);
  await setSessionToken(null);
}

/** Wipes the device, as after signing out or deleting the account. */
export async function forgetUser() {
  await dropIdentity();
  userStorage.clear();
}
