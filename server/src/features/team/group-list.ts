import type { GroupMatch } from '@local-seo/core/api/team';
export const matchList = async (..._a: unknown[]): Promise<GroupMatch> => ({
  locationIds: [],
  lines: [],
});
