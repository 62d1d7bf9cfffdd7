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

/** Keeps all of its values in one entry of `backingStorage`. */
function createNamespace(
  backingStorage: KeyValueStorage,
  name: string,
): KeyValueStorage {
  const readValues = (): Record<string, string | undefined> =>
    JSON.parse(backingStorage.getItem(name) ?? "{}");
  const writeValue = (key: string, value: string | undefined): void =>
    backingStorage.setItem(
      name,
      JSON.stringify({ ...readValues(), [key]: value }),
    );
  return {
    getItem: (key) => readValues()[key] ?? null,
    setItem: writeValue,
    removeItem: (key) => writeValue(key, undefined),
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
      backingStorage.removeItem(`fake.${storageId}`),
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
