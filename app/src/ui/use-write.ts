import { useMutation } from '@tanstack/react-query';

import { messageOf } from '../platform/api';
import { queryClient } from '../platform/query-cache';
import { refreshMe } from '../platform/session';
import { toast } from './toast';

/** Refetches what is on screen and marks the rest stale, so that no list misses a change. */
export function refreshAfterWrite() {
  void queryClient.invalidateQueries();
  refreshMe().catch(() => {});
}

interface Options<Result, Input> {
  /** A toast. */
  success?: string;
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Takes the place of the error toast. */
  onError?: (error: Error, input: Input) => unknown;
  /** False when it changes nothing that is listed, such as a download. */
  refresh?: boolean;
}

/** `useMutation` with the app's habits: a failure is shown, and a success refreshes the lists. */
export function useWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  { success, onSuccess, onError, refresh = true }: Options<Result, Input> = {},
) {
  return useMutation({
    mutationFn: write,
    async onSuccess(result, input) {
      if (success) toast(success);
      await onSuccess?.(result, input);
      if (refresh) refreshAfterWrite();
    },
    onError: onError ?? ((error) => toast(messageOf(error), 'negative')),
  });
}
