import { addDays, dayOf } from '@local-seo/core/days';
import {
  DEFAULT_SWING_THRESHOLD,
  findSwings,
  isRise,
  isUnusual,
  surprise,
} from '@local-seo/core/swing';
import { and, sql, type SQL } from 'drizzle-orm';

import type { Tx } from '../../platform/database/database';
import { locations } from '../locations/schema';
import { loadHistories } from '../performance/history';

/** A week that ended longer ago than this is no news. */
const FRESH_DAYS = 14;
const TWO_WEEKS = 14;

/** The most surprising unusual drop of each open location that has one, worst first. */
export async function loadDrops(tx: Tx, where: SQL, now: Date) {
  const today = dayOf(now);
  const freshSince = addDays(today, -FRESH_DAYS);
  const isOpen = sql`${locations.profile} ->> 'status' = 'open'`;
  const rows = await loadHistories(tx, and(where, isOpen)!, {
    days: { from: addDays(freshSince, -TWO_WEEKS), to: today },
  });
  return rows
    .flatMap(({ id, title, history }) => {
      if (!history || history.settledDay < freshSince) return [];
      const [swing] = findSwings(history, DEFAULT_SWING_THRESHOLD)
        .filter((one) => !isRise(one) && isUnusual(one))
        .sort((a, b) => surprise(b) - surprise(a));
      return swing ? { id, title, swing } : [];
    })
    .sort((a, b) => surprise(b.swing) - surprise(a.swing));
}
