import type { Selection } from '@local-seo/core/api/common';
import type { reportsApi } from '@local-seo/core/api/reports';

import { client } from '../../platform/api';
import { useSelection } from '../../platform/selection';
import { useSelected } from '../locations/queries';

export const api = client<typeof reportsApi>();

/** The one location or group that the switcher has chosen. Null for All, unless that is just one. */
export function useClient(): { name: string; selection: Selection } | null {
  const selection = useSelection();
  const { name, locations = [] } = useSelected();
  if (selection.location || selection.group) return { name, selection };
  const [only, another] = locations;
  return only && !another ? { name: only.title, selection: { location: only.id } } : null;
}
