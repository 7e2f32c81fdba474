import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { go } from '../../navigation/go';
import { Slot } from '../../navigation/slot';
import { select, useRecents, useSelection } from '../../platform/selection';
import { useCan } from '../../platform/session';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet, usePopover } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useLayout } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { VirtualList } from '../../ui/virtual-list';
import { useGroups, useLocations, useSelected } from './queries';
import { iconOf, switcherEntries, type SwitcherChoice } from './switcher-entries';

/** Falls back to All once the server confirms that the chosen location or group is gone. */
function useLiveSelection() {
  const { location, group } = useSelection();
  const locations = useLocations();
  const groups = useGroups();
  const id = location ?? group;
  const { data, refetch } = location ? locations : groups;
  const missing = !!id && !!data && !data.some((item) => item.id === id);
  useEffect(() => {
    if (!missing) return;
    let current = true;
    void refetch({ cancelRefetch: false }).then((fresh) => {
      if (current && fresh.isSuccess && !fresh.data.some((item) => item.id === id)) select({});
    });
    return () => void (current = false);
  }, [id, missing, refetch]);
}

export function LocationSwitcher() {
  const popover = usePopover();
  const { name } = useSelected();
  const icon = iconOf(useSelection());
  const canManage = useCan('manager', { wholeWorkspace: true });
  const choices = (useLocations().data?.length ?? 0) + (useGroups().data?.length ?? 0);
  useLiveSelection();

  function manage(screen: 'Groups' | 'Import') {
    popover.sheet.onClose();
    go(screen);
  }

  return (
    <>
      <Touchable
        {...popover.trigger}
        aria-label={`Switch location: ${name}`}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: 8,
          flexShrink: 1,
          paddingHorizontal: 12,
          borderRadius: radius.control,
        }}
      >
        <Icon icon={icon} tone="accent" />
        <Text bold numberOfLines={1}>
          {name}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <Sheet
        {...popover.sheet}
        title="Switch location"
        width={420}
        height={choices > 3 ? 640 : 480}
        flush
        scroll={false}
        footer={
          canManage && (
            <>
              <Button variant="quiet" label="Manage groups" onPress={() => manage('Groups')} />
              <Button variant="quiet" label="Add locations" onPress={() => manage('Import')} />
            </>
          )
        }
      >
        <SwitcherList onDone={popover.sheet.onClose} />
      </Sheet>
    </>
  );
}

function SwitcherList({ onDone }: { onDone: () => void }) {
  const [search, setSearch] = useState('');
  const { phone } = useLayout();
  const current = useSelection();
  const recents = useRecents();
  const locations = useLocations().data;
  const groups = useGroups().data;
  const entries = useMemo(
    () => switcherEntries({ locations: locations ?? [], groups: groups ?? [], recents, search }),
    [locations, groups, recents, search],
  );

  function choose(choice?: SwitcherChoice) {
    if (!choice) return;
    select(choice.selection);
    onDone();
  }

  return (
    <>
      <Stack style={{ padding: 12 }}>
        <Slot name="workspaceSwitcher" />
        <SearchField
          label="Search locations"
          placeholder="Name, address or store code"
          autoFocus={!phone}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => choose(entries.find((entry) => typeof entry !== 'string'))}
        />
      </Stack>
      <View style={{ flex: 1 }}>
        <VirtualList
          data={entries}
          getItemType={(entry) => typeof entry}
          ListEmptyComponent={<EmptyState title="Nothing matches" message="Try fewer words." />}
          renderItem={({ item }) => {
            if (typeof item === 'string') {
              return (
                <Text variant="caption" bold tone="muted" style={{ padding: 16, paddingBottom: 4 }}>
                  {item}
                </Text>
              );
            }
            const { location, group } = item.selection;
            const selected = location === current.location && group === current.group;
            return (
              <ListRow
                title={item.title}
                subtitle={item.subtitle}
                icon={iconOf(item.selection)}
                selected={selected}
                aria-current={selected}
                trailing={selected && <Icon icon={Check} tone="accent" />}
                onPress={() => choose(item)}
              />
            );
          }}
        />
      </View>
    </>
  );
}
