import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Network } from '../services/network';

export const expoNetwork: Network = {
  watchConnection(onChange) {
    const reportState = (state: NetworkState): void => onChange(state.isConnected !== false);
    const readState = (): void => void getNetworkStateAsync().then(reportState);

    readState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // A suspended app receives no network events.
      AppState.addEventListener('change', readState),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
