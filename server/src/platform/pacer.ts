import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import type { Tx } from './database/database';
import { pacers } from './schema';

/** Spaces calls evenly across every process, by handing out slots of real time in order. */
export function createPacer(db: Tx) {
  async function reserve(key: string, milliseconds: number) {
    const length = sql`make_interval(secs => ${milliseconds / 1000})`;
    const [slot] = await db
      .insert(pacers)
      .values({ key, nextSlot: sql`clock_timestamp() + ${length}` })
      .onConflictDoUpdate({
        target: pacers.key,
        set: { nextSlot: sql`greatest(${pacers.nextSlot}, clock_timestamp()) + ${length}` },
      })
      .returning({
        endsIn: sql`extract(epoch from ${pacers.nextSlot} - clock_timestamp())`.mapWith(Number),
      });
    return Math.max(0, slot!.endsIn * 1000 - milliseconds);
  }

  return {
    /** Resolves when it is the caller's turn. Never call it inside a transaction. */
    take: async (key: string, milliseconds: number) => sleep(await reserve(key, milliseconds)),
    /** Leaves a gap, after the other side has asked us to slow down. */
    pause: reserve,
  };
}

export type Pacer = ReturnType<typeof createPacer>;
