import CircleCheck from 'lucide-react-native/icons/circle-check';
import Store from 'lucide-react-native/icons/store';

import { useMe } from '../../platform/session';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { useAuthFlow } from '../auth/auth-flow';
import { useConnections } from '../settings/queries';

export function NothingToImport({ allImported }: { allImported: boolean }) {
  const { user, workspace, workspaces } = useMe();
  const connections = useConnections();
  const emails = connections.data?.flatMap(({ email }) => email ?? []) ?? [];
  // Someone who signed in with the wrong Google account should come back as the right one.
  const wrongSignIn =
    !workspace.hasLocations &&
    workspaces.length === 1 &&
    emails.some((email) => email === user.email);
  const another = useAuthFlow(
    'google',
    wrongSignIn ? 'signIn' : 'connect',
    wrongSignIn ? '/' : '/import',
  );
  const action = {
    write: true,
    busy: another.isPending || connections.isLoading,
    onPress: () => another.mutate(),
  };
  return (
    <Card>
      {allImported ? (
        <EmptyState
          icon={CircleCheck}
          title="Every profile is imported"
          message="Profiles that another Google account manages can join the same dashboard."
          action={{ ...action, label: 'Add another Google account' }}
        />
      ) : (
        <EmptyState
          icon={Store}
          title="No business profiles on this Google account"
          message={`Google lists none for ${emails.join(' or ') || 'it'}. Use the account that owns or manages your Business Profile.`}
          action={{ ...action, label: 'Switch account' }}
        />
      )}
    </Card>
  );
}
