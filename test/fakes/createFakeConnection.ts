import type { Network } from '@/device/Network';

import { createListeners } from './createListeners';

export interface FakeConnection extends Pick<Network, 'isConnected' | 'subscribeToConnection'> {
  readonly isOnline: boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeConnection(): FakeConnection {
  const listeners = createListeners<boolean>();
  const connection = {
    isOnline: true,
    isConnected: async (): Promise<boolean> => connection.isOnline,
    subscribeToConnection: listeners.subscribe,
    setOnline(isOnline: boolean) {
      connection.isOnline = isOnline;
      listeners.emit(isOnline);
    },
  };
  return connection;
}
