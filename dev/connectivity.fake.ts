import type { Connectivity } from '../src/utils/device/services';

export type FakeConnectivity = Connectivity & { setIsConnected(isConnected: boolean): void };

/** Starts connected. */
export function createFakeConnectivity(): FakeConnectivity {
  let isConnected = true;
  const listeners = new Set<(isConnected: boolean) => void>();
  return {
    checkIsConnected: async () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsConnected(isNowConnected) {
      isConnected = isNowConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}
