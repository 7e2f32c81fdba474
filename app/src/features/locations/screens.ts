import { screen } from '../../navigation/feature';

export const locationsScreens = {
  Import: screen({ path: 'import', title: 'Import locations' }),
  Locations: screen({ path: 'settings/locations', title: 'Locations' }),
  Groups: screen({ path: 'settings/groups', title: 'Groups' }),
  /** `new` in place of an id makes one. */
  Group: screen<{ groupId: string }>({ path: 'settings/groups/:groupId', title: 'Group' }),
};
