import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** iOS reports `inactive` behind a permission prompt or Control Centre; that is foreground. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

/** Whether this screen is focused and the app is in the foreground. A camera runs only then. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
