import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import { activity } from './schema';

interface Entry extends Pick<typeof activity.$inferInsert, 'kind' | 'locationId' | 'aboutUserId'> {
  /** Follows the person's name: "replied to a 2★ review". It is kept, so no Google content. */
  summary: string;
}

/** Notes who did what, in the transaction that does it. */
export async function recordActivity(
  { clock }: Deps,
  tx: Tx,
  { workspaceId, userId }: { workspaceId: string; userId: string | null },
  entry: Entry,
) {
  await tx.insert(activity).values({ workspaceId, userId, at: clock.now(), ...entry });
}
