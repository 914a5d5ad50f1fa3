import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { ArrowKeyHandlers } from './useArrowKeys';

/** Calls the handler named after `KeyboardEvent.key`, while the screen is focused. */
export function useArrowKeys(handlers: ArrowKeyHandlers): void {
  const isFocused = useIsFocused();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key];
    if (!handler || event.altKey || event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    // A held key would vote on answers that were never read.
    if (!event.repeat) handler();
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [isFocused]);
}
