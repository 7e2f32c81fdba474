import type { ReplySettings, SavedReply } from '@local-seo/core/api/reviews';
import { AppError, found } from '@local-seo/core/errors';
import { defaultReplySettings } from '@local-seo/core/reviews/reply';
import { eq, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import type { Tx } from '../../platform/database/database';
import { recordActivity } from '../workspaces/activity';
import { replySettings, savedReplies } from './schema';

const MAX_SAVED_REPLIES = 200;

export async function readReplySettings(tx: Tx): Promise<ReplySettings> {
  const [stored] = await tx.select().from(replySettings);
  const { tone, signOff, requireApproval } = stored ?? defaultReplySettings;
  return { tone, signOff, requireApproval };
}

export const changeReplySettings = (deps: Deps, actor: Actor, changes: Partial<ReplySettings>) =>
  deps.db.tenant(actor, async (tx) => {
    const before = await readReplySettings(tx);
    const set = { workspaceId: actor.workspaceId, ...changes };
    await tx
      .insert(replySettings)
      .values({ ...before, ...set })
      .onConflictDoUpdate({ target: replySettings.workspaceId, set });
    const after = await readReplySettings(tx);
    if (after.requireApproval !== before.requireApproval) {
      const summary = `turned ${after.requireApproval ? 'on' : 'off'} approval of replies`;
      await recordActivity(deps, tx, actor, { kind: 'access', summary });
    }
    return after;
  });

const saved = { id: savedReplies.id, name: savedReplies.name, text: savedReplies.text };
const lowerName = sql`lower(${savedReplies.name})`;

export const listSavedReplies = ({ db }: Deps, actor: Actor) =>
  db.tenant(actor, (tx) => tx.select(saved).from(savedReplies).orderBy(lowerName));

/** Changes the saved reply with this id or, without one, adds another. */
export const saveReply = ({ db }: Deps, actor: Actor, input: Omit<SavedReply, 'id'>, id?: string) =>
  db.tenant(actor, async (tx) => {
    const [namesake] = await tx
      .select(saved)
      .from(savedReplies)
      .where(sql`${lowerName} = lower(${input.name})`);
    if (namesake && namesake.id !== id) {
      const message = 'Another saved reply already has this name.';
      throw new AppError('conflict', message, { name: message });
    }
    if (!id && (await tx.$count(savedReplies)) >= MAX_SAVED_REPLIES) {
      throw new AppError(
        'too_large',
        `A workspace can have at most ${MAX_SAVED_REPLIES} saved replies.`,
      );
    }
    const [row] = id
      ? await tx.update(savedReplies).set(input).where(eq(savedReplies.id, id)).returning(saved)
      : await tx
          .insert(savedReplies)
          .values({ ...input, workspaceId: actor.workspaceId })
          .returning(saved);
    return found(row, 'saved reply');
  });

export const deleteSavedReply = ({ db }: Deps, actor: Actor, id: string) =>
  db.tenant(actor, async (tx) => {
    const [row] = await tx.delete(savedReplies).where(eq(savedReplies.id, id)).returning(saved);
    found(row, 'saved reply');
  });
