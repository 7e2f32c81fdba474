import type { Location, locationsApi } from '@local-seo/core/api/locations';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { client } from '../../platform/api';
import { useSelection } from '../../platform/selection';

export const api = client<typeof locationsApi>();

const withoutArchived = (locations: Location[]) => locations.filter(({ archived }) => !archived);

export const useAllLocations = () => useQuery(api.query('GET /locations'));

/** By name, without the archived ones. */
export const useLocations = () =>
  useQuery({ ...api.query('GET /locations'), select: withoutArchived });

export const useGroups = () => useQuery(api.query('GET /groups'));

/** What the switcher has chosen: its name, and its locations once they have loaded. */
export function useSelected() {
  const selection = useSelection();
  const locations = useLocations().data;
  const groups = useGroups().data;
  return useMemo(() => {
    if (selection.location) {
      const chosen = locations?.filter(({ id }) => id === selection.location);
      return { name: chosen?.[0]?.title ?? 'Location', locations: chosen };
    }
    if (selection.group) {
      const group = groups?.find(({ id }) => id === selection.group);
      const ids = new Set(group?.locationIds);
      return {
        name: group?.name ?? 'Group',
        locations: group && locations?.filter(({ id }) => ids.has(id)),
      };
    }
    return { name: 'All locations', locations };
  }, [selection, locations, groups]);
}
