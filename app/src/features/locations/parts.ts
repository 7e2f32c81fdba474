import type { Parts } from '../../navigation/feature';
import { GroupScreen } from './group-screen';
import { GroupsScreen } from './groups-screen';
import { ImportScreen } from './import-screen';
import { LocationsScreen } from './locations-screen';
import type { locationsScreens } from './screens';

export const locationsParts: Parts<typeof locationsScreens> = {
  screens: {
    Import: ImportScreen,
    Locations: LocationsScreen,
    Groups: GroupsScreen,
    Group: GroupScreen,
  },
};
