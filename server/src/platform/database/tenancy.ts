import { sql, type SQL } from 'drizzle-orm';
import { pgPolicy, pgRole } from 'drizzle-orm/pg-core';

/** The rows that a transaction may touch. */
export interface Scope {
  workspaceId: string;
  /** Set for a member who is limited to some groups. */
  limits?: { groupIds: string[]; locationIds: string[] } | null;
}

export const TENANT_ROLE = 'local_seo_tenant';

const idList = (ids: string[] | undefined) => (ids ? `{${ids.join(',')}}` : '');

// The planner takes every workspace to be of average size. For a large one among small ones it would
// keep one side of a join in memory and read all of it again for each row, in quadratic time.
export const enterScope = ({ workspaceId, limits }: Scope) => sql`select
  set_config('role', ${TENANT_ROLE}, true),
  set_config('enable_material', 'off', true),
  set_config('app.workspace', ${workspaceId}, true),
  set_config('app.groups', ${idList(limits?.groupIds)}, true),
  set_config('app.locations', ${idList(limits?.locationIds)}, true)`;

const setting = (name: string) => `nullif(current_setting('app.${name}', true), '')`;

// Each sub-select is evaluated once for a query, not once for each row.
export const currentWorkspace = sql.raw(`(select ${setting('workspace')}::uuid)`);

/** True unless the member is limited to some groups. */
export const unlimited = sql.raw(`(select ${setting('locations')} is null)`);

const within = (name: string) => (column: string) =>
  sql`(${unlimited} or ${sql.raw(`${column} in (select unnest(${setting(name)}::uuid[]))`)})`;

export const visibleLocation = within('locations');
export const visibleGroup = within('groups');

/** A table without a policy is closed to tenant transactions altogether. */
export const rowPolicy = (condition: SQL) =>
  pgPolicy('tenant', { to: pgRole(TENANT_ROLE).existing(), using: condition });

/** Confines a table to its `workspace_id` and, for limited members, to `visible` rows. */
export function tenantPolicy(visible?: SQL) {
  const own = sql`workspace_id = ${currentWorkspace}`;
  return rowPolicy(visible ? sql`${own} and ${visible}` : own);
}
