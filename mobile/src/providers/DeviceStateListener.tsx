import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../hooks/useServices';

/** Tells TanStack Query when the connection changes and when the app returns to the foreground. */
export function DeviceStateListener(): null {
  const { network } = useServices();

  useEffect(
    () => network.watchConnection((isConnected) => onlineManager.setOnline(isConnected)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return null;
}
