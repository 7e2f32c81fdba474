import type { Role } from '@local-seo/core/roles';

import type { Scope } from './database/tenancy';

/** A member acting in one workspace. */
export interface Actor extends Scope {
  userId: string;
  role: Role;
  /** Null for an API token, and in a job that works on a member's behalf. */
  sessionId: string | null;
}
