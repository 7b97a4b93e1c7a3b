import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Feeds the connection and foreground state to React Query, where the rest of the app reads it. */
export function useDeviceStateTracking(network) {
  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    // iOS is 'inactive' behind a permission prompt or the share sheet, which still counts as open.
    const setAppState = (appState) => focusManager.setFocused(appState !== 'background');
    setAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
}
