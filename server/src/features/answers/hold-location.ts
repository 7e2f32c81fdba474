import { eq } from 'drizzle-orm';

import type { Tx } from '../../platform/database/database';
import { locations } from '../locations/schema';

/** Whether the location still exists. If so, it cannot be deleted until the transaction ends. */
export async function holdLocation(tx: Tx, locationId: string) {
  const isIt = eq(locations.id, locationId);
  const rows = await tx.select({ id: locations.id }).from(locations).where(isIt).for('key share');
  return rows.length > 0;
}
