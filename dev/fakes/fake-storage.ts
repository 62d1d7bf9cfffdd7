import type {
  KeyValueStorage,
  StorageProvider,
} from "@/lib/device/key-value-storage";
import type { SecureStorage } from "@/lib/device/secure-storage";

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

/** Keeps each value in its own entry of `backingStorage`, and their keys in the entry `name`. */
function createNamespace(
  backingStorage: KeyValueStorage,
  name: string,
): KeyValueStorage & { clear(): void } {
  const getEntryKey = (key: string): string => `${name}/${key}`;
  const readKeys = (): string[] =>
    JSON.parse(backingStorage.getItem(name) ?? "[]");
  return {
    getItem: (key) => backingStorage.getItem(getEntryKey(key)),
    setItem(key, value) {
      if (backingStorage.getItem(getEntryKey(key)) === null)
        backingStorage.setItem(name, JSON.stringify([...readKeys(), key]));
      backingStorage.setItem(getEntryKey(key), value);
    },
    removeItem: (key) => backingStorage.removeItem(getEntryKey(key)),
    clear() {
      for (const key of readKeys()) backingStorage.removeItem(getEntryKey(key));
      backingStorage.removeItem(name);
    },
  };
}

/** Encrypts nothing, but opens a storage only with the key that created it. */
export function createFakeStorage(
  backingStorage: KeyValueStorage,
): StorageProvider {
  return {
    device: createNamespace(backingStorage, "fake.device"),
    openEncrypted(storageId, encryptionKey) {
      const storage = createNamespace(backingStorage, `fake.${storageId}`);
      if (
        (storage.getItem("encryptionKey") ?? encryptionKey) !== encryptionKey
      ) {
        throw new Error(`Wrong encryptionKey for storage "${storageId}"`);
      }
      storage.setItem("encryptionKey", encryptionKey);
      return storage;
    },
    deleteEncrypted: (storageId) =>
      createNamespace(backingStorage, `fake.${storageId}`).clear(),
  };
}

export function createFakeSecureStorage(
  backingStorage: KeyValueStorage,
): SecureStorage {
  const storage = createNamespace(backingStorage, "fake.secrets");
  return {
    getItem: async (name) => storage.getItem(name),
    setItem: async (name, value) => storage.setItem(name, value),
    removeItem: async (name) => storage.removeItem(name),
  };
}
