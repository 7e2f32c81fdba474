import { createHmac, timingSafeEqual } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import type { Context } from 'hono';
import { z } from 'zod';

export const WEBHOOK_PATH = '/seo-webhook';
export const WEBHOOK_SECRET = 'larkspur-sample-secret';

const TOLERANCE_SECONDS = 300;
const kinds = ['metaTitle', 'metaDescription', 'canonical', 'altText'] as const;

type Kind = (typeof kinds)[number];

/** What a page shows: the value that the webhook set or, failing that, its own. */
export type Shown = (kind: Kind, own: string | undefined, imagePath?: string) => string | undefined;

const fixSchema = z.object({
  type: z.enum(['fix.apply', 'fix.undo']),
  id: z.string(),
  kind: z.enum(kinds),
  pageUrl: z.url(),
  imageUrl: z.url().nullable(),
  value: z.string().nullable(),
});

const eventSchema = z.union([z.object({ type: z.literal('ping') }), fixSchema]);

function isSigned(c: Context, body: string, now: Date) {
  const timestamp = c.req.header('local-seo-timestamp');
  const digest = createHmac('sha256', WEBHOOK_SECRET).update(`${timestamp}.${body}`).digest('hex');
  const expected = Buffer.from(`sha256=${digest}`);
  const given = Buffer.from(c.req.header('local-seo-signature') ?? '');
  return (
    Math.abs(now.getTime() / 1000 - Number(timestamp)) <= TOLERANCE_SECONDS &&
    given.length === expected.length &&
    timingSafeEqual(given, expected)
  );
}

/** The receiving side of the signed webhook, as a site's developer would write it. */
export function webhookReceiver(paths: string[], now: () => Date, stateFile?: string) {
  const values = new Map<string, string | null>(
    stateFile && existsSync(stateFile) ? JSON.parse(readFileSync(stateFile, 'utf8')) : [],
  );
  const received: z.output<typeof fixSchema>[] = [];
  const keyOf = (path: string, kind: Kind, imagePath = '') => `${path} ${kind} ${imagePath}`;

  function set(path: string, kind: Kind, value: string | null, imagePath?: string) {
    values.set(keyOf(path, kind, imagePath), value);
    if (!stateFile) return;
    writeFileSync(`${stateFile}.new`, JSON.stringify([...values]));
    renameSync(`${stateFile}.new`, stateFile);
  }

  const shownOn =
    (path: string): Shown =>
    (kind, own, imagePath) => {
      const value = values.get(keyOf(path, kind, imagePath));
      return value === null ? undefined : (value ?? own);
    };

  async function handle(c: Context) {
    if (!isSigned(c, await c.req.text(), now())) return c.json({ message: 'Bad signature' }, 401);
    const { data: event } = eventSchema.safeParse(await c.req.json());
    if (!event) return c.json({ message: 'Unknown event' }, 400);
    if (event.type === 'ping') return c.json({ kinds });

    const { pathname } = new URL(event.pageUrl);
    if (!paths.includes(pathname)) return c.json({ message: 'No such page' }, 422);
    received.push(event);
    set(pathname, event.kind, event.value, event.imageUrl ? new URL(event.imageUrl).pathname : '');
    return c.body(null, 204);
  }

  return { handle, shownOn, set, received };
}
