import type { DeviceAdapters } from "@/lib/device/adapters";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { SecureStorage } from "@/lib/device/secure-storage";

export interface AccountStorage extends KeyValueStorage {
  /** Ignores later access, so that a response arriving after sign-out writes nothing. */
  close(): void;
}

type KeysByUserId = Record<string, string | undefined>;

function getStorageId(userId: string): string {
  return `account-${encodeURIComponent(userId)}`;
}

async function readKeys(secureStorage: SecureStorage): Promise<KeysByUserId> {
  return JSON.parse((await secureStorage.getItem("storageKeys")) ?? "{}");
}

async function writeKey(
  secureStorage: SecureStorage,
  userId: string,
  key: string | undefined,
): Promise<void> {
  const keys = { ...(await readKeys(secureStorage)), [userId]: key };
  await secureStorage.setItem("storageKeys", JSON.stringify(keys));
}

export async function openAccountStorage(
  { random, secureStorage, storage }: DeviceAdapters,
  userId: string,
): Promise<AccountStorage> {
  const storageId = getStorageId(userId);
  let key = (await readKeys(secureStorage))[userId];
  if (!key) {
    // A file restored from a backup has no key on this device and is unreadable.
    storage.deleteEncrypted(storageId);
    key = await random.createEncryptionKey();
    await writeKey(secureStorage, userId, key);
  }

  let encrypted: KeyValueStorage | null = storage.openEncrypted(storageId, key);
  return {
    getItem: (name) => encrypted?.getItem(name) ?? null,
    setItem: (name, value) => encrypted?.setItem(name, value),
    removeItem: (name) => encrypted?.removeItem(name),
    close() {
      encrypted = null;
    },
  };
}

export async function deleteAccountStorage(
  { secureStorage, storage }: DeviceAdapters,
  userId: string,
): Promise<void> {
  storage.deleteEncrypted(getStorageId(userId));
  await writeKey(secureStorage, userId, undefined);
}
