import type { Selection } from '@local-seo/core/api/common';
import type { Group, Location } from '@local-seo/core/api/locations';
import Folder from 'lucide-react-native/icons/folder';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';

import { plural } from '../../platform/format';
import { searchItems } from '../../platform/search';
import { describeLocation } from './location-wording';

export interface SwitcherChoice {
  title: string;
  subtitle: string;
  selection: Selection;
}

export const iconOf = ({ location, group }: Selection) =>
  location ? MapPin : group ? Folder : Layers;

/** A short list is all in view, and would only be shuffled by a Recent section. */
const RECENTS_FROM = 6;

interface Input {
  locations: Location[];
  groups: Group[];
  recents: string[];
  search: string;
}

/** The switcher's rows, in order. A string is a heading. */
export function switcherEntries({
  locations,
  groups,
  recents,
  search,
}: Input): (string | SwitcherChoice)[] {
  const active = new Set(locations.map(({ id }) => id));
  const all = { title: 'All locations', subtitle: plural(active.size, 'location'), selection: {} };
  const groupChoices = groups.map(({ id, name, locationIds }): SwitcherChoice => ({
    title: name,
    subtitle: plural(locationIds.filter((member) => active.has(member)).length, 'location'),
    selection: { group: id },
  }));
  const locationChoices = locations.map((location): SwitcherChoice => ({
    title: location.title,
    subtitle: describeLocation(location),
    selection: { location: location.id },
  }));
  const choices = [...groupChoices, ...locationChoices];
  const recent = (choices.length < RECENTS_FROM ? [] : recents).flatMap((id) =>
    choices.filter(({ selection }) => (selection.location ?? selection.group) === id),
  );

  const found = (list: SwitcherChoice[]) =>
    searchItems(list, search, ({ title, subtitle, selection }) => [
      title,
      selection.location ? subtitle : null,
    ]);
  const section = (heading: string, list: SwitcherChoice[]) => {
    const shown = found(list);
    return shown.length > 0 ? [heading, ...shown] : [];
  };
  const others = (list: SwitcherChoice[]) => list.filter((choice) => !recent.includes(choice));
  return [
    ...(search.trim() ? [] : [all]),
    ...section('Recent', recent),
    ...section('Groups', others(groupChoices)),
    ...section('Locations', others(locationChoices)),
  ];
}
