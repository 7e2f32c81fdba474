import { randomUUID } from 'node:crypto';

import { Expo } from 'expo-server-sdk';
import { Agent } from 'undici';
import { z } from 'zod';

import { integerSetting, originSetting, readSettings, type Env } from '../../platform/settings';

const shape = {
  /** Needed only with enhanced push security. */
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_BASE_URL: originSetting.default('https://exp.host'),
  EXPO_TIMEOUT_MS: integerSetting(100, 120_000).default(15_000),
};

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

const outcomeSchema = z
  .object({
    status: z.enum(['ok', 'error']),
    id: z.string().optional(),
    details: z.object({ error: z.string().optional() }).optional(),
  })
  // Expo's own message quotes the device's token, so only the code is passed on.
  .transform(({ status, id, details }) => ({
    ticketId: id,
    error: status === 'ok' ? null : (details?.error ?? 'Unknown'),
  }));

export function createPush(env: Env) {
  const settings = readSettings(shape, env);
  const timeout = settings.EXPO_TIMEOUT_MS;
  // The SDK has no deadline and reads its address once, at import. Its dispatcher sets both.
  const httpAgent = new Agent({
    connectTimeout: timeout,
    headersTimeout: timeout,
    bodyTimeout: timeout,
  }).compose(
    (dispatch) => (options, handler) =>
      dispatch({ ...options, origin: settings.EXPO_BASE_URL }, handler),
  );
  const expo = new Expo({ httpAgent, accessToken: settings.EXPO_ACCESS_TOKEN });

  return {
    /** Asks for a receipt that does not exist, which proves the address and the access token. */
    async check() {
      await expo.getPushNotificationReceiptsAsync([randomUUID()]).catch((cause: unknown) => {
        const { code, message } = cause as Error & { code?: string };
        throw new Error(
          code === 'UNAUTHORIZED'
            ? 'Expo refused the request. Set EXPO_ACCESS_TOKEN to a token of the app’s project.'
            : `Expo’s push service did not answer at ${settings.EXPO_BASE_URL} (${message}).`,
        );
      });
    },

    /** One ticket for each message, in order. A ticket without an error only means "queued". */
    async send(messages: PushMessage[]) {
      const shown = messages.map((message) => ({
        ...message,
        sound: 'default',
        channelId: 'alerts',
        priority: 'high' as const,
      }));
      const tickets = [];
      for (const chunk of expo.chunkPushNotifications(shown)) {
        tickets.push(...z.array(outcomeSchema).parse(await expo.sendPushNotificationsAsync(chunk)));
      }
      return tickets;
    },

    /** Receipts that are not ready yet are left out. */
    async receipts(ticketIds: string[]) {
      const receipts = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds(ticketIds)) {
        const reply = await expo.getPushNotificationReceiptsAsync(chunk);
        const byTicket = z.record(z.string(), outcomeSchema).parse(reply);
        for (const [ticketId, { error }] of Object.entries(byTicket)) {
          receipts.push({ ticketId, error });
        }
      }
      return receipts;
    },
  };
}
