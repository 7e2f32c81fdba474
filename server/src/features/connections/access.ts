import { and, eq, isNull } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { later, MINUTE } from '../../platform/clock';
import type { GoogleClient } from '../../providers/google/client';
import { GoogleError } from '../../providers/google/errors';
import type { AccessToken } from '../../providers/google/oauth';
import { connectionChanged } from './events';
import { connections } from './schema';

export const accessColumns = ({ secrets, clock }: Deps, token: AccessToken) => ({
  accessTokenSealed: secrets.seal(token.accessToken),
  accessExpiresAt: later(clock.now(), token.expiresInSeconds * 1000 - 5 * MINUTE),
});

/**
 * Calls Google as a connection, which the caller has already checked access to. It renews tokens,
 * enforces Allow replies and marks the connection dead when Google does. Never use it inside a
 * transaction.
 */
export function googleFor(deps: Deps, connectionId: string | null): GoogleClient {
  const { db, secrets, clock, queue } = deps;
  const isThis = eq(connections.id, connectionId ?? '');
  let usedGrant = '';
  let renewal: Promise<string> | undefined;

  async function load() {
    const [row] = connectionId ? await db.system.select().from(connections).where(isThis) : [];
    if (!row || row.deadSince) throw new GoogleError('reconnect', 'Google is not connected.');
    usedGrant = row.refreshTokenSealed;
    return row;
  }

  const onRevoked = () =>
    db.system.transaction(async (tx) => {
      const [dead] = await tx
        .update(connections)
        .set({ deadSince: clock.now() })
        // A late refusal of the old grant must not end one that has just replaced it.
        .where(
          and(isThis, isNull(connections.deadSince), eq(connections.refreshTokenSealed, usedGrant)),
        )
        .returning({ workspaceId: connections.workspaceId, connectionId: connections.id });
      if (dead) await queue.publish(tx, connectionChanged, dead);
    });

  async function renew(refreshTokenSealed: string) {
    try {
      const token = await deps.google.oauth.refresh(secrets.open(refreshTokenSealed));
      await db.system.update(connections).set(accessColumns(deps, token)).where(isThis);
      return token.accessToken;
    } catch (error) {
      if (error instanceof GoogleError && error.problem === 'reconnect') await onRevoked();
      throw error;
    } finally {
      renewal = undefined;
    }
  }

  return deps.google.client({
    onRevoked,
    mayReply: async () => (await load()).repliesAllowedAt !== null,
    async accessToken(refused) {
      const row = await load();
      const token = secrets.open(row.accessTokenSealed);
      if (token !== refused && row.accessExpiresAt > clock.now()) return token;
      return (renewal ??= renew(row.refreshTokenSealed));
    },
  });
}
