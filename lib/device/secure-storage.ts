/** The keychain cannot list its entries, so a reinstall clears them by these names. */
export const SECRET_NAMES = [
  "session",
  "signedOutTokens",
  "storageKeys",
] as const;

export type SecretName = (typeof SECRET_NAMES)[number];

/** Values must stay under 2 KB. */
export interface SecureStorage {
  getItem(name: SecretName): Promise<string | null>;
  setItem(name: SecretName, value: string): Promise<void>;
  removeItem(name: SecretName): Promise<void>;
}
