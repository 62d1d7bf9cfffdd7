import * as SecureStore from "expo-secure-store";

import type { KeyValueStorage } from "../key-value-storage";
import { SECRET_NAMES, type SecureStorage } from "../secure-storage";

const INSTALL_MARKER_KEY = "installMarker";

// Background tasks read the tokens while the device is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** The iOS keychain survives a reinstall; `deviceStorage` does not. */
async function clearPreviousInstall(
  deviceStorage: KeyValueStorage,
): Promise<void> {
  if (deviceStorage.getItem(INSTALL_MARKER_KEY) !== null) return;
  await Promise.all(
    SECRET_NAMES.map((name) => SecureStore.deleteItemAsync(name, OPTIONS)),
  );
  deviceStorage.setItem(INSTALL_MARKER_KEY, "1");
}

export function createNativeSecureStorage(
  deviceStorage: KeyValueStorage,
): SecureStorage {
  const cleared = clearPreviousInstall(deviceStorage);
  return {
    async getItem(name) {
      await cleared;
      return SecureStore.getItemAsync(name, OPTIONS);
    },
    async setItem(name, value) {
      await cleared;
      await SecureStore.setItemAsync(name, value, OPTIONS);
    },
    async removeItem(name) {
      await cleared;
      await SecureStore.deleteItemAsync(name, OPTIONS);
    },
  };
}
