import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Shortcuts } from './shortcuts';

export function useShortcuts(shortcuts: Shortcuts) {
  const isFocused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (
      !isFocused ||
      event.altKey ||
      event.isComposing ||
      document.querySelector('[aria-modal=true]')
    )
      return;
    const field = (event.target as Element).closest<HTMLElement>('input, textarea');
    if (event.key === 'Escape') return field?.blur();
    const isCommand = event.ctrlKey || event.metaKey;
    if (isCommand ? event.key !== 'Enter' || event.repeat : field) return;
    const action = shortcuts[isCommand ? 'send' : event.key];
    if (!action) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    // In the capture phase, since text fields keep their key presses to themselves.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
