import { go } from '../../navigation/go';
import { useOnline } from '../../platform/online';
import { switchWorkspace, useMe } from '../../platform/session';
import { Select } from '../../ui/select';
import { useWrite } from '../../ui/use-write';
import { roleWording } from './role-wording';

export function WorkspaceSwitcher() {
  const { workspace, workspaces } = useMe();
  const online = useOnline();
  const change = useWrite(switchWorkspace, { refresh: false, onSuccess: () => go('Dashboard') });
  if (workspaces.length < 2) return null;
  return (
    <Select
      label="Workspace"
      disabled={!online}
      options={workspaces.map(({ id, name, role }) => ({
        value: id,
        label: name,
        description: roleWording[role].label,
      }))}
      value={workspace.id}
      onChange={(id) => id === workspace.id || change.mutate(id)}
    />
  );
}
