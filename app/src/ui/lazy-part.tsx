import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';

import { useOnline } from '../platform/online';
import { EmptyState } from './empty-state';
import { createSignal } from './signal';

/**
 * Code that arrives after the first screen. Unlike `React.lazy`, it tries again after a failed
 * load, and never holds back a render for its fallback's sake.
 */
export function lazyPart<T>(load: () => Promise<T>) {
  const state = createSignal<{ part?: T; failed?: boolean }>({});
  let loading: Promise<void> | undefined;

  const preload = () =>
    (loading ??= load().then(
      (part) => state.set({ part }),
      (error: unknown) => {
        console.warn(error);
        loading = undefined;
        state.set({ failed: true });
      },
    ));

  function usePart() {
    const online = useOnline();
    useEffect(() => void preload(), [online]);
    return state.useValue();
  }

  return { preload, usePart };
}

export const LoadFailed = ({ onRetry }: { onRetry: () => unknown }) => (
  <EmptyState
    icon={CircleAlert}
    title="This part of the app did not load"
    message="Check your connection. If the app has just been updated, reload it."
    action={{ label: 'Try again', onPress: onRetry }}
  />
);
