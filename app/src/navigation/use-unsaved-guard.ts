import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmDiscard } from '../ui/confirm';

/** Asks before a screen with unsaved typing is left. */
export function useUnsavedGuard(unsaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
}
