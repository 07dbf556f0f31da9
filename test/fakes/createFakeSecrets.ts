import type { SecretName, SecretStore } from '@/device/SecretStore';

export interface FakeSecrets extends SecretStore {
  values: Partial<Record<SecretName, string>>;
}

export function createFakeSecrets(): FakeSecrets {
  const secrets: FakeSecrets = {
    values: {},
    getSecret: async (name) => secrets.values[name] ?? null,
    async setSecret(name, value) {
      secrets.values[name] = value;
    },
    async deleteSecret(name) {
      delete secrets.values[name];
    },
  };
  return secrets;
}
