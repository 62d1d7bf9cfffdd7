import type { StoreApi } from "zustand/vanilla";

import type { Appearance, DigitStyle, Language } from "@/constants/preferences";
import type { DeviceInfo } from "@/lib/device/device-info";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";

import { createPersistedStore } from "./persisted-store";

/** Belongs to the device, so that the sign-in screens follow it too. */
export interface Preferences {
  /** Null until the user chooses one at first launch. */
  language: Language | null;
  /** Applies to Arabic only. */
  digits: DigitStyle;
  appearance: Appearance;
}

export type PreferencesStore = StoreApi<Preferences>;

export function createPreferencesStore(
  storage: KeyValueStorage,
): PreferencesStore {
  return createPersistedStore<Preferences>(storage, {
    name: "preferences",
    version: 1,
    initialState: { language: null, digits: "arabic", appearance: "system" },
  });
}

/** The chosen language, or the device's before a choice is made. */
export function selectLanguage(
  { language }: Preferences,
  deviceInfo: DeviceInfo,
): Language {
  return language ?? (deviceInfo.getLocale().startsWith("ar") ? "ar" : "en");
}
