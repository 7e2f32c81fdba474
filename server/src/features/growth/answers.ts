// What the customer says to staff.
import { AppError } from '@local-seo/core/errors';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { lockPaidOrder } from '../orders/selling';
import { addHistory } from '../orders/state';
import { saveLines } from './save-lines';
import type { Line } from './schema';
import { findLine } from './service';

async function answer(
  deps: Deps,
  actor: Actor,
  lineId: string,
  decide: (line: Line) => { changes: Partial<Line>; history: string },
) {
  const { orderId } = await deps.db.tenant(actor, (tx) => findLine(tx, lineId));
  // A limited member may answer for their location without seeing the whole order.
  await deps.db.system.transaction(async (tx) => {
    const order = await lockPaidOrder(tx, orderId);
    if (!order)
      throw new AppError('conflict', 'This order was refunded, so work on it has stopped.');
    const before = await findLine(tx, lineId);
    const { changes, history } = decide(before);
    await addHistory(deps, tx, order, history);
    await saveLines(deps, tx, order, [{ before, after: { ...before, ...changes } }]);
  });
}

export const answerListing = (deps: Deps, actor: Actor, lineId: string, message: string) =>
  answer(deps, actor, lineId, ({ state, title, url }) => {
    if (state !== 'needsYou') throw new AppError('conflict', 'This listing no longer needs you.');
    const dueAt = url ? deps.clock.now() : null;
    return {
      changes: { state: url ? 'submitted' : 'queued', reply: message, dueAt },
      history: `Question about ${title} answered`,
    };
  });

export const reviewDraft = (
  deps: Deps,
  actor: Actor,
  lineId: string,
  { revision, changes }: { revision: number; changes: string | null },
) =>
  answer(deps, actor, lineId, (line) => {
    if (line.state !== 'draft')
      throw new AppError('conflict', 'This draft is not waiting for review.');
    if (line.revision !== revision) {
      throw new AppError('conflict', 'There is a newer draft. Read it before you answer.');
    }
    return {
      changes: { state: changes ? 'changesRequested' : 'approved', reply: changes },
      history: changes ? `Changes requested to “${line.title}”` : `“${line.title}” approved`,
    };
  });
