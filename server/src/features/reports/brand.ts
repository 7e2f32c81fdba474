import type { Brand } from '@local-seo/core/api/reports';
import { DEFAULT_REPORT_COLOR } from '@local-seo/core/reports';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import type { Tx } from '../../platform/database/database';
import { recordActivity } from '../workspaces/activity';
import { prepareLogo } from './logo';
import { reportBrands } from './schema';

export async function readBrand(tx: Tx): Promise<Brand> {
  const { name, color, logo } = reportBrands;
  const [brand] = await tx.select({ name, color, logo }).from(reportBrands);
  return brand ?? { name: '', color: DEFAULT_REPORT_COLOR, logo: null };
}

export const saveBrand = (deps: Deps, actor: Actor, set: Partial<Brand>) =>
  deps.db.tenant(actor, async (tx) => {
    await tx
      .insert(reportBrands)
      .values({ workspaceId: actor.workspaceId, ...set })
      .onConflictDoUpdate({ target: reportBrands.workspaceId, set });
    const summary = `changed the ${'logo' in set ? 'logo' : 'name or colour'} on reports`;
    await recordActivity(deps, tx, actor, { kind: 'report', summary });
    return readBrand(tx);
  });

export async function saveLogo(deps: Deps, actor: Actor, base64: string | null) {
  const logo = base64 === null ? null : await prepareLogo(Buffer.from(base64, 'base64'));
  return saveBrand(deps, actor, { logo });
}
