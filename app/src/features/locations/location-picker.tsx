import { MultiSelect, type MultiSelectProps } from '../../ui/multi-select';
import { QueryView } from '../../ui/query-view';
import { describeLocation, statusLabels } from './location-wording';
import { useLocations } from './queries';

/** Chooses any number of the workspace's locations, by id. */
export function LocationPicker(props: Omit<MultiSelectProps, 'noun' | 'items'>) {
  return (
    <QueryView query={useLocations()}>
      {(locations) => (
        <MultiSelect
          {...props}
          noun="locations"
          items={locations.map((location) => ({
            id: location.id,
            title: location.title,
            subtitle: describeLocation(location),
            badge: statusLabels[location.status],
          }))}
        />
      )}
    </QueryView>
  );
}
