import type { connectionsApi } from '@local-seo/core/api/connections';
import type { Review } from '@local-seo/core/api/reviews';

import { client, hasCode } from '../../platform/api';
import { useCan } from '../../platform/session';
import { confirm } from '../../ui/confirm';

const api = client<typeof connectionsApi>();

/**
 * Makes a write to Google, asking for Allow replies if that is missing. Null when the user refuses.
 * Someone who cannot grant it gets the server's error, which names whom to ask.
 */
export function useConsent({ connectionId }: Review) {
  const canGrant = useCan('manager', { wholeWorkspace: true });
  return async <T>(write: () => Promise<T>) => {
    try {
      return await write();
    } catch (error) {
      if (!hasCode(error, 'reply_consent_required') || !canGrant || !connectionId) throw error;
      const isAllowed = await confirm({
        title: 'Allow replies?',
        message:
          'So far this app has only read from Google. To post a reply for you, it needs your permission. It will post or delete a reply only when you or your team ask, and never change your listing. You can withdraw this in Settings.',
        confirmLabel: 'Allow replies',
        cancelLabel: 'Not now',
      });
      if (!isAllowed) return null;
      await api('PUT /connections/{connectionId}/replies', {
        params: { connectionId },
        body: { allowed: true },
      });
      return write();
    }
  };
}
