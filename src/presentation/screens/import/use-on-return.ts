import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onReturn` when the screen gains focus, and when the app becomes active while it has it. */
export function useOnReturn(onReturn: () => void): void {
  const isFocused = useIsFocused();
  const notifyReturn = useEffectEvent(onReturn);

  useEffect(() => {
    if (!isFocused) return undefined;
    notifyReturn();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') notifyReturn();
    });
    return () => subscription.remove();
  }, [isFocused]);
}
