import { alertKinds, type AlertKind } from '@local-seo/core/alerts';
import type { AlertTarget, PushData } from '@local-seo/core/api/alerts';
import { swingVerdict } from '@local-seo/core/swing';

import type { alerts } from './schema';

const MOST_SINGLE_PUSHES = 5;

type Row = typeof alerts.$inferSelect;

const nouns: Record<AlertKind, string> = {
  review: 'review alert',
  swing: 'swing',
  order: 'order update',
  profile: 'profile change',
};

/** Keeps a push within Expo's 4,096 bytes in any script. */
function shorten(text: string, length: number) {
  const characters = Array.from(text);
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : text;
}

function refIdOf(target: AlertTarget) {
  if (target.type === 'review') return target.reviewId;
  return target.type === 'order' ? target.orderId : target.locationId;
}

const single = ({ id, workspaceId, kind, title, body, target, swing }: Row) => ({
  title: shorten(title, 120),
  body: shorten(swing ? `${body} ${swingVerdict(swing.unusual)}.` : body, 400),
  data: { kind, refId: refIdOf(target), alertId: id, workspaceId } satisfies PushData,
});

function summary(rows: Row[], workspaceId: string) {
  const parts = alertKinds.flatMap((kind) => {
    const { length } = rows.filter((row) => row.kind === kind);
    return length === 0 ? [] : `${length} ${nouns[kind]}${length === 1 ? '' : 's'}`;
  });
  return {
    title: `${rows.length} new alerts`,
    body: parts.join(', '),
    data: { kind: 'summary', workspaceId } satisfies PushData,
  };
}

/** What one member's devices show for their waiting alerts. */
export const pushesFor = (rows: Row[], workspaceId: string) =>
  rows.length > MOST_SINGLE_PUSHES ? [summary(rows, workspaceId)] : rows.map(single);
