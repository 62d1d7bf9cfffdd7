export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface StorageProvider {
  /** Not encrypted and shared by all accounts: holds no personal data. */
  device: KeyValueStorage;
  openEncrypted(storageId: string, encryptionKey: string): KeyValueStorage;
  deleteEncrypted(storageId: string): void;
}
