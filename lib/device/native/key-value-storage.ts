import { createMMKV, deleteMMKV, type MMKV } from "react-native-mmkv";

import type { KeyValueStorage, StorageProvider } from "../key-value-storage";

function toKeyValueStorage(mmkv: MMKV): KeyValueStorage {
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem(key) {
      mmkv.remove(key);
    },
  };
}

export function createNativeStorage(): StorageProvider {
  return {
    device: toKeyValueStorage(createMMKV({ id: "device" })),
    openEncrypted: (id, encryptionKey) =>
      toKeyValueStorage(
        createMMKV({ id, encryptionKey, encryptionType: "AES-256" }),
      ),
    deleteEncrypted(id) {
      deleteMMKV(id);
    },
  };
}
