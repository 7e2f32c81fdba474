import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';

import { go } from '../../navigation/go';
import { useCan } from '../../platform/session';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

export function TeamSettings() {
  const isOwner = useCan('owner');
  const seesActivity = useCan('manager', { wholeWorkspace: true });
  return (
    <Card flush>
      <ListRow
        icon={Users}
        title="Team"
        subtitle={isOwner ? 'Invite colleagues and clients' : 'Your role in this workspace'}
        onPress={() => go('Team')}
      />
      {seesActivity && (
        <ListRow
          icon={History}
          title="Activity"
          subtitle="Who replied, fixed, bought or changed access"
          onPress={() => go('Activity')}
        />
      )}
      <ListRow
        icon={KeyRound}
        title="API tokens"
        subtitle="Read your figures from your own tools"
        onPress={() => go('ApiTokens')}
      />
    </Card>
  );
}
