import { getNetworkStateAsync } from 'expo-network';

import type { Connectivity } from '@application/services/core-services';

/** An unknown state counts as online, so that a request is tried and reports its own failure. */
export const deviceConnectivity: Connectivity = {
  isOnline: () =>
    getNetworkStateAsync().then(
      ({ isConnected }) => isConnected !== false,
      () => true,
    ),
};
