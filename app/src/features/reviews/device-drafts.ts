import { useEffect } from 'react';

import { currentMe, scopeOf } from '../../platform/identity';
import { useOnline } from '../../platform/online';
import { useMe } from '../../platform/session';
import { userStorage } from '../../platform/storage';
import { createSignal } from '../../ui/signal';
import { api, show } from './queries';

const SYNC_AFTER_MS = 800;
const RETRY_MS = 30_000;

/** Text by review id, until the server has it. Empty text is a draft to discard. */
type Drafts = Record<string, string>;

const changes = createSignal(0);
const storageKey = () => `reply-drafts:${scopeOf(currentMe())}`;
const readDrafts = () => userStorage.read<Drafts>(storageKey()) ?? {};

export function setDeviceDraft(reviewId: string, text: string | undefined) {
  userStorage.write(storageKey(), { ...readDrafts(), [reviewId]: text });
  changes.set(changes.get() + 1);
}

export function useDeviceDraft(reviewId: string): string | undefined {
  changes.useValue();
  return readDrafts()[reviewId];
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** One write at a time, so that a slow save cannot bring a draft back after it was sent. */
export function inTurn<T>(write: () => Promise<T>) {
  const result = lastWrite.then(write);
  lastWrite = result.catch(() => {});
  return result;
}

async function upload(reviewId: string) {
  const text = readDrafts()[reviewId];
  if (text === undefined) return;
  const key = storageKey();
  const saved = await api('PUT /reviews/{reviewId}/draft', {
    params: { reviewId },
    body: { text },
  });
  if (key !== storageKey()) return;
  await show(saved);
  if (readDrafts()[reviewId] === text) setDeviceDraft(reviewId, undefined);
}

function uploadAll() {
  // One that fails stays on the device, and its editor says so.
  for (const reviewId of Object.keys(readDrafts())) inTurn(() => upload(reviewId)).catch(() => {});
}

/** Saves drafts to the server whenever it can be reached. It never sends one. */
export function DraftSync() {
  const change = changes.useValue();
  const online = useOnline();
  const scope = scopeOf(useMe());
  useEffect(() => {
    if (!online) return;
    const soon = setTimeout(uploadAll, SYNC_AFTER_MS);
    const again = setInterval(uploadAll, RETRY_MS);
    return () => {
      clearTimeout(soon);
      clearInterval(again);
    };
  }, [change, online, scope]);
  return null;
}
