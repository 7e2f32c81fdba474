import { randomUUID } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { Hono, type Context } from 'hono';
import { z } from 'zod';

import { listen, type ListenOptions } from '../http';

const MOST_MESSAGES = 100;
const MOST_RECEIPTS = 1000;
const MOST_BYTES = 4096;
const RECEIPT_MS = 24 * 3_600_000;

const messageSchema = z.looseObject({
  to: z.string(),
  title: z.string().optional(),
  body: z.string().optional(),
  data: z.record(z.string(), z.unknown()).optional(),
});
type Message = z.infer<typeof messageSchema>;

type DeviceError =
  | 'DeviceNotRegistered'
  | 'MessageRateExceeded'
  | 'MessageTooBig'
  | 'MismatchSenderId'
  | 'InvalidCredentials';

/** An HTTP status, no answer at all, or a 200 of the wrong shape. */
type Outage = 429 | 500 | 503 | 'hang' | 'nonsense';

interface PushOptions extends ListenOptions {
  now?: () => Date;
  /** Turns on enhanced push security. */
  accessToken?: string;
}

async function bodyOf(c: Context): Promise<unknown> {
  const bytes = Buffer.from(await c.req.arrayBuffer());
  return JSON.parse(
    String(c.req.header('content-encoding') === 'gzip' ? gunzipSync(bytes) : bytes),
  );
}

const refuse = (status: number, code: string) =>
  Response.json({ errors: [{ code, message: `The request was refused: ${code}.` }] }, { status });

const failed = (error: DeviceError) => ({ status: 'error', message: error, details: { error } });

/** Expo's push service. */
export async function startPush({ now = () => new Date(), accessToken, ...at }: PushOptions = {}) {
  const delivered: Message[] = [];
  const receipts = new Map<string, { sentAt: number; receipt: object }>();
  const faults = new Map<string, { error: DeviceError; shownIn: 'ticket' | 'receipt' }>();
  let outage: Outage | null = null;

  function accept(message: Message) {
    if (!/^Expo(nent)?PushToken\[.+\]$/.test(message.to)) return failed('DeviceNotRegistered');
    if (Buffer.byteLength(JSON.stringify(message)) > MOST_BYTES) return failed('MessageTooBig');
    const fault = faults.get(message.to);
    if (fault?.shownIn === 'ticket') return failed(fault.error);
    if (!fault) delivered.push(message);
    const id = randomUUID();
    const receipt = fault ? failed(fault.error) : { status: 'ok' };
    receipts.set(id, { sentAt: now().getTime(), receipt });
    return { status: 'ok', id };
  }

  const app = new Hono()
    .basePath('/--/api/v2/push')
    .use(async (c, next) => {
      if (outage === 'hang') {
        await new Promise((resolve) => c.req.raw.signal.addEventListener('abort', resolve));
      }
      if (outage === 'nonsense') return c.json({ data: [42] });
      if (outage === 429) return refuse(429, 'TOO_MANY_REQUESTS');
      if (outage) return refuse(Number(outage) || 503, 'INTERNAL_SERVER_ERROR');
      const isAllowed = !accessToken || c.req.header('authorization') === `Bearer ${accessToken}`;
      return isAllowed ? next() : refuse(401, 'UNAUTHORIZED');
    })
    .post('/send', async (c) => {
      const { data: messages } = z.array(messageSchema).safeParse(await bodyOf(c));
      if (!messages) return refuse(400, 'VALIDATION_ERROR');
      if (messages.length > MOST_MESSAGES) return refuse(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
      return c.json({ data: messages.map(accept) });
    })
    .post('/getReceipts', async (c) => {
      const ids = z.object({ ids: z.array(z.string()) }).safeParse(await bodyOf(c)).data?.ids;
      if (!ids) return refuse(400, 'VALIDATION_ERROR');
      if (ids.length > MOST_RECEIPTS) return refuse(400, 'PUSH_TOO_MANY_RECEIPTS');
      const known = ids.flatMap((id) => {
        const kept = receipts.get(id);
        return kept && now().getTime() - kept.sentAt < RECEIPT_MS ? [[id, kept.receipt]] : [];
      });
      return c.json({ data: Object.fromEntries(known) });
    });

  return {
    ...(await listen(app, at)),
    /** What reached a device, oldest first. */
    deliveredTo: (token: string) => delivered.filter(({ to }) => to === token),
    /** Messages to this token fail from now on, until this is called with `null`. */
    failDevice(token: string, error: DeviceError | null, shownIn: 'ticket' | 'receipt' = 'ticket') {
      if (error) faults.set(token, { error, shownIn });
      else faults.delete(token);
    },
    /** Every request fails, until this is called with `null`. */
    fail: (kind: Outage | null) => void (outage = kind),
  };
}
