import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../SecretStore';

/** The default accessibility class travels to another phone inside backups. */
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
  getSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
