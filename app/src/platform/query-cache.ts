import { DAY_MS } from '@local-seo/core/days';
import { hydrate, QueryClient, type DehydratedState, type Query } from '@tanstack/react-query';

import { userStorage } from './storage';

/** Google's policy limits stored content to 30 days. */
const MAX_AGE_MS = 30 * DAY_MS;
/** A browser gives a site about 2.5 million characters, and drafts need room too. */
const MAX_CHARACTERS = 1_500_000;
const SAVE_AFTER_MS = 500;
const PREFIX = 'queries:';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The API client retries, and saving evicts.
    queries: { retry: false, gcTime: Infinity, staleTime: 30_000 },
    // A write is never queued: nothing is sent without a tap made online.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

type Saved = DehydratedState['queries'];

let openKey: string | undefined;
let nextSave: ReturnType<typeof setTimeout> | undefined;

const isFresh = ({ state }: Saved[number]) => Date.now() - state.dataUpdatedAt < MAX_AGE_MS;

const byImportance = (a: Query, b: Query) =>
  Number(b.isActive()) - Number(a.isActive()) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;

/** Keeps what is on screen, then the newest, as far as there is room. */
export function saveQueries() {
  clearTimeout(nextSave);
  nextSave = undefined;
  if (!openKey) return;
  const cache = queryClient.getQueryCache();
  const saved: Saved = [];
  let room = MAX_CHARACTERS;
  for (const query of cache.getAll().sort(byImportance)) {
    const { queryKey, queryHash, state, meta } = query;
    if (state.data === undefined || meta?.persist === false) continue;
    // A failed refetch must not cost the data that is already there.
    const settled = { ...state, status: 'success', fetchStatus: 'idle' } as const;
    const entry = {
      queryKey,
      queryHash,
      dehydratedAt: Date.now(),
      state: { ...settled, error: null, fetchFailureReason: null, isInvalidated: true },
    };
    const size = JSON.stringify(entry).length;
    if (size <= room && isFresh(entry)) {
      room -= size;
      saved.push(entry);
    } else if (query.getObserversCount() === 0) cache.remove(query);
  }
  try {
    userStorage.write(openKey, saved);
  } catch {
    // The device is full. The app works on without a copy for offline use.
    userStorage.write(openKey, undefined);
  }
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type === 'updated' && event.action.type === 'success') {
    nextSave ??= setTimeout(saveQueries, SAVE_AFTER_MS);
  }
});

/** Swaps the cache for that of one user in one workspace, or for an unsaved, empty one. */
export function openQueries(scope: string | null) {
  clearTimeout(nextSave);
  nextSave = undefined;
  queryClient.clear();
  openKey = scope ? PREFIX + scope : undefined;
  // Only one workspace's copy is kept, so that none can outstay the size or age limit unseen.
  for (const key of userStorage.keys()) {
    if (key.startsWith(PREFIX) && key !== openKey) userStorage.write(key, undefined);
  }
  if (!openKey) return;
  const queries = (userStorage.read<Saved>(openKey) ?? []).filter(isFresh);
  hydrate(queryClient, { queries, mutations: [] });
  nextSave = setTimeout(saveQueries, SAVE_AFTER_MS);
}
