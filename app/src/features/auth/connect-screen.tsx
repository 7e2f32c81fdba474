import Store from 'lucide-react-native/icons/store';

import { useCan } from '../../platform/session';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Divider } from '../../ui/stack';
import { useAuthFlow } from './auth-flow';
import { GoogleAccess } from './google-access';

export function ConnectScreen() {
  const connect = useAuthFlow('google', 'connect');
  const canManage = useCan('manager', { wholeWorkspace: true });
  return (
    <Screen narrow>
      <Card>
        <EmptyState
          icon={Store}
          title="Connect Google"
          message={
            canManage
              ? 'Choose the Google account that manages your Business Profile, and leave the box for business listings ticked.'
              : 'Only a manager of this workspace can connect a Google account.'
          }
          action={
            canManage && {
              label: 'Connect Google',
              write: true,
              busy: connect.isPending,
              onPress: () => connect.mutate(),
            }
          }
        />
        <Divider />
        <GoogleAccess />
      </Card>
    </Screen>
  );
}
