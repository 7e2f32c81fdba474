import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { warnBeforeLeaving } from '../platform/leave-warning';
import { confirmDiscard } from '../ui/confirm';

/** Asks before a screen with unsaved typing is left. */
export function useUnsavedGuard(unsaved: boolean) {
  const navigation = useNavigation();
  // A screen beneath Checkout must not hold up the way to the payment page.
  const inView = useIsFocused();
  useEffect(() => (unsaved && inView ? warnBeforeLeaving() : undefined), [unsaved, inView]);
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });
}
