import type { AuthIntent, AuthProvider, Me, Platform } from '@local-seo/core/api/auth';
import { AppError } from '@local-seo/core/errors';
import { hasRole } from '@local-seo/core/roles';
import { and, eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import type { Tx } from '../../platform/database/database';
import { connections } from '../connections/schema';
import { saveConnection } from '../connections/service';
import { locations } from '../locations/schema';
import { users } from '../workspaces/schema';
import { ensureWorkspace, membershipsOf } from '../workspaces/service';
import { finishUrl, redeemTicket, startFlow, type Proof } from './flows';
import { identities } from './schema';
import { createSession } from './sessions';

function checkMay(intent: 'connect' | 'link', actor: Actor | null): asserts actor is Actor {
  if (!actor?.sessionId) throw new AppError('unauthenticated');
  if (intent === 'connect' && (actor.limits || !hasRole(actor.role, 'manager'))) {
    throw new AppError('forbidden');
  }
}

export function startAuth(
  deps: Deps,
  actor: Actor | null,
  input: { provider: AuthProvider; intent: AuthIntent; platform: Platform; challenge: string },
) {
  if (input.intent !== 'signIn') checkMay(input.intent, actor);
  if (input.intent === 'connect' && input.provider !== 'google') {
    throw new AppError('invalid_input', 'Only a Google account has business profiles.');
  }
  const userId = input.intent === 'signIn' ? null : actor!.userId;
  return startFlow(deps, { ...input, userId, returnTo: finishUrl(deps, input.platform) });
}

/** Returns whose identity it is: `userId` for a new one, else the user who already has it. */
async function saveIdentity(
  deps: Deps,
  tx: Tx,
  provider: AuthProvider,
  proof: Proof,
  userId: string,
) {
  const { sub, email } = proof.identity;
  const revocationSealed = proof.revocation && deps.secrets.seal(proof.revocation);
  // Apple leaves the address out of some later tokens.
  const set = { sub, email: email ?? undefined, revocationSealed };
  const [saved] = await tx
    .insert(identities)
    .values({ ...set, provider, userId })
    .onConflictDoUpdate({ target: [identities.provider, identities.sub], set })
    .returning({ userId: identities.userId });
  return saved!.userId;
}

async function findOrCreateUser(deps: Deps, tx: Tx, provider: AuthProvider, proof: Proof) {
  const { sub, email, name } = proof.identity;
  const isIt = and(eq(identities.provider, provider), eq(identities.sub, sub));
  const [known] = await tx.select().from(identities).where(isIt);
  if (known) return saveIdentity(deps, tx, provider, proof, known.userId);

  const now = deps.clock.now();
  const [user] = await tx.insert(users).values({ email, name, createdAt: now }).returning();
  await ensureWorkspace(tx, user!.id, now);
  // Two first sign-ins at once: the later one is undone, and succeeds when tried again.
  if ((await saveIdentity(deps, tx, provider, proof, user!.id)) !== user!.id) {
    throw new AppError('sign_in_failed');
  }
  return user!.id;
}

export async function finishAuth(
  deps: Deps,
  actor: Actor | null,
  input: { ticket: string; verifier: string; deviceName: string },
) {
  const { flow, proof } = await redeemTicket(deps, input.ticket, input.verifier);
  const { intent, provider, platform } = flow;
  if (intent === 'staff') throw new AppError('sign_in_failed');

  return deps.db.system.transaction(async (tx) => {
    const connect = async (member: { workspaceId: string; userId: string }) =>
      proof.business ? saveConnection(deps, tx, member, proof.identity, proof.business) : null;

    if (intent === 'signIn') {
      const userId = await findOrCreateUser(deps, tx, provider, proof);
      // Signing in never shares someone's own profiles with a workspace that invited them.
      const [first] = await membershipsOf(tx, userId);
      const isOwn = first?.role === 'owner' && first.createdBy === userId;
      const connectionId = isOwn ? await connect({ workspaceId: first.id, userId }) : null;
      const token = await createSession(deps, tx, {
        userId,
        platform,
        deviceName: input.deviceName,
      });
      return { intent, platform, token, connectionId };
    }

    checkMay(intent, actor);
    if (actor.userId !== flow.userId) throw new AppError('sign_in_failed');
    if (
      intent === 'link' &&
      (await saveIdentity(deps, tx, provider, proof, actor.userId)) !== actor.userId
    ) {
      throw new AppError('conflict', 'That account already signs in to another user here.');
    }
    const connectionId = intent === 'connect' ? await connect(actor) : null;
    return { intent, platform, token: null, connectionId };
  });
}

export async function getMe({ db }: Deps, actor: Actor): Promise<Me> {
  const workspaces = (await membershipsOf(db.system, actor.userId)).map(({ id, name, role }) => ({
    id,
    name,
    role,
  }));
  return db.tenant(actor, async (tx) => {
    const [user] = await tx
      .select({ id: users.id, email: users.email, name: users.name })
      .from(users)
      .where(eq(users.id, actor.userId));
    const workspace = workspaces.find(({ id }) => id === actor.workspaceId);
    if (!user || !workspace) throw new AppError('not_a_member');
    return {
      user,
      workspaces,
      workspace: {
        ...workspace,
        limited: Boolean(actor.limits),
        googleConnected: (await tx.$count(connections)) > 0,
        hasLocations: (await tx.$count(locations)) > 0,
      },
    };
  });
}
