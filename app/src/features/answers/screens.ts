import { screen } from '../../navigation/feature';
import type { SelectionParams } from '../../platform/selection-params';

const shared = { tab: 'Dashboard', needs: 'locations' } as const;

export const answersScreens = {
  LocationTable: screen<SelectionParams & { show?: string }>({
    ...shared,
    path: 'locations',
    title: 'Locations table',
    follows: 'period',
  }),
  SearchTerms: screen({
    ...shared,
    path: 'search-terms',
    title: 'Search terms',
    follows: 'location',
  }),
  ProfileWatch: screen<SelectionParams & { show?: string }>({
    ...shared,
    path: 'profile-watch',
    title: 'Profile watch',
    follows: 'location',
  }),
};
