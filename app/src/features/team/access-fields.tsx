import type { Access } from '@local-seo/core/api/team';
import { roles } from '@local-seo/core/roles';

import { plural } from '../../platform/format';
import { MultiSelect } from '../../ui/multi-select';
import { Select } from '../../ui/select';
import { Switch } from '../../ui/toggles';
import { useGroups } from '../locations/queries';
import { roleWording } from './role-wording';

interface Props {
  value: Access;
  onChange: (access: Access) => void;
  error?: string;
}

const roleOptions = roles.map((role) => ({ value: role, ...roleWording[role] }));

export function AccessFields({ value: { role, groupIds }, onChange, error }: Props) {
  const groups = useGroups().data ?? [];
  return (
    <>
      <Select
        label="Role"
        options={roleOptions}
        value={role}
        onChange={(chosen) =>
          onChange({ role: chosen, groupIds: chosen === 'owner' ? null : groupIds })
        }
      />
      {role !== 'owner' && (
        <Switch
          label="Only some groups"
          description={
            groups.length > 0
              ? 'For a client or franchisee: they see nothing of any other location.'
              : 'Make a group in Settings first.'
          }
          disabled={groups.length === 0 && !groupIds}
          value={groupIds !== null}
          onChange={(limited) => onChange({ role, groupIds: limited ? [] : null })}
        />
      )}
      {groupIds && (
        <MultiSelect
          noun="groups"
          items={groups.map(({ id, name, locationIds }) => ({
            id,
            title: name,
            subtitle: plural(locationIds.length, 'location'),
          }))}
          value={groupIds}
          onChange={(chosen) => onChange({ role, groupIds: chosen })}
          error={error}
        />
      )}
    </>
  );
}

/** Words an access as "Viewer · North, South". */
export function useDescribeAccess() {
  const groups = useGroups().data ?? [];
  return ({ role, groupIds }: Access) => {
    const names =
      groupIds && groups.filter(({ id }) => groupIds.includes(id)).map(({ name }) => name);
    return `${roleWording[role].label} · ${names ? names.join(', ') || 'No locations' : 'All locations'}`;
  };
}
