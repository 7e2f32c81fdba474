import type { Location } from '@local-seo/core/api/locations';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { go } from '../../navigation/go';
import { formatNumber } from '../../platform/format';
import { searchItems } from '../../platform/search';
import { useCan } from '../../platform/session';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { confirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/field';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Menu } from '../../ui/select';
import { Divider, Row } from '../../ui/stack';
import { toast } from '../../ui/toast';
import { useWrite } from '../../ui/use-write';
import { VirtualList } from '../../ui/virtual-list';
import { describeLocation, statusLabels } from './location-wording';
import { api, useAllLocations } from './queries';

const SHORT_LIST = 6;

export function LocationsScreen() {
  const query = useAllLocations();
  const canManage = useCan('manager', { wholeWorkspace: true });
  const [archived, setArchived] = useState(false);
  const [search, setSearch] = useState('');
  const inState = (state: boolean) =>
    query.data?.filter((location) => location.archived === state) ?? [];
  const long = inState(archived).length > SHORT_LIST;
  const shown = searchItems(inState(archived), long ? search : '', (location) => [
    location.title,
    describeLocation(location),
  ]);
  const options = [false, true].map((value) => ({
    value,
    label: `${value ? 'Archived' : 'Active'} (${formatNumber(inState(value).length)})`,
  }));
  const empty = archived
    ? {
        title: 'Nothing is archived',
        message: 'Archiving pauses a location and leaves it out of totals.',
      }
    : {
        title: 'No active locations',
        message: 'Add some from Google, or restore an archived one.',
      };

  return (
    <Screen narrow scroll={!long}>
      <QueryView query={query}>
        {() => (
          <>
            <Row wrap justify="space-between">
              <Segmented label="Show" options={options} value={archived} onChange={setArchived} />
              {canManage && (
                <Button
                  write
                  variant="primary"
                  icon={Plus}
                  label="Add"
                  aria-label="Add locations"
                  onPress={() => go('Import')}
                />
              )}
            </Row>
            {long && (
              <SearchField label="Search locations" value={search} onChangeText={setSearch} />
            )}
            <Card flush style={long && { flex: 1 }}>
              {long ? (
                <VirtualList
                  data={shown}
                  keyExtractor={({ id }) => id}
                  renderItem={({ item }) => <LocationRow location={item} canManage={canManage} />}
                  ItemSeparatorComponent={Divider}
                  tabIndex={0}
                  ListEmptyComponent={
                    <EmptyState title="No locations match" message="Try fewer words." />
                  }
                />
              ) : shown.length > 0 ? (
                shown.map((location) => (
                  <LocationRow key={location.id} location={location} canManage={canManage} />
                ))
              ) : (
                <EmptyState {...empty} />
              )}
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function LocationRow({ location, canManage }: { location: Location; canManage: boolean }) {
  const { id: locationId, title, archived } = location;
  const archive = useWrite(
    () =>
      api('PATCH /locations/{locationId}', {
        params: { locationId },
        body: { archived: !archived },
      }),
    { onSuccess: () => toast(`${title} ${archived ? 'restored' : 'archived'}`) },
  );
  const remove = useWrite(
    (id: string) => api('DELETE /locations/{locationId}', { params: { locationId: id } }),
    {
      success: 'Location deleted',
    },
  );

  async function askToDelete() {
    const agreed = await confirm({
      title: `Delete ${title}?`,
      message:
        'Its figures, reviews, scores and alerts are removed from this app. Its orders are kept, and its Google listing is not touched.',
      confirmLabel: 'Delete location',
      danger: true,
    });
    if (agreed) remove.mutate(locationId);
  }

  const remark = location.purged
    ? 'Google data removed'
    : location.connectionId
      ? statusLabels[location.status]
      : 'Disconnected';
  return (
    <ListRow
      title={title}
      subtitle={describeLocation(location)}
      actions={
        canManage && (
          <Menu
            label={`Actions for ${title}`}
            items={[
              {
                label: archived ? 'Restore' : 'Archive',
                icon: archived ? ArchiveRestore : Archive,
                write: true,
                onPress: () => archive.mutate(),
              },
              { label: 'Delete', icon: Trash, danger: true, write: true, onPress: askToDelete },
            ]}
          />
        )
      }
    >
      {!!remark && <Badge tone="warning" label={remark} />}
    </ListRow>
  );
}
