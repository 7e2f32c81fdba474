import Bell from 'lucide-react-native/icons/bell';

import { go } from '../../navigation/go';
import { IconButton } from '../../ui/button';
import { useUnreadCount } from './queries';

export function AlertsButton() {
  const count = useUnreadCount();
  const label = count > 0 ? `Alerts, ${count} unread` : 'Alerts';
  return <IconButton label={label} icon={Bell} count={count} onPress={() => go('Alerts')} />;
}
