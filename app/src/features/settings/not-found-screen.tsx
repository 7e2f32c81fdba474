import SearchX from 'lucide-react-native/icons/search-x';

import { go } from '../../navigation/go';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export const NotFoundScreen = () => (
  <Screen>
    <EmptyState
      icon={SearchX}
      title="There is nothing at this address"
      message="The link may be mistyped or out of date."
      action={{ label: 'Go to the Dashboard', onPress: () => go('Dashboard') }}
    />
  </Screen>
);
