import { createStore } from 'zustand/vanilla';

import type { NetworkStatus } from '@/device/networkStatus/types';

interface FakeNetworkStatus extends NetworkStatus {
  isConnected: () => boolean;
  setConnected: (isConnected: boolean) => void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const store = createStore(() => ({ isConnected: true }));

  return {
    onChange: store.subscribe,
    isConnected: () => store.getState().isConnected,
    setConnected: (isConnected) => store.setState({ isConnected }),
  };
}
