export const SECRET_NAMES = ['syncToken', 'aiKey'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

/** The Keychain or Keystore. Its values never leave this phone, and may outlive a reinstall. */
export interface SecretStore {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}
