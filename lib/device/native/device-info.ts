import { modelName } from "expo-device";
import { getLocales } from "expo-localization";
import { Platform } from "react-native";

import type { DeviceInfo } from "../device-info";

export const nativeDeviceInfo: DeviceInfo = {
  // The user-assigned device name often contains the owner's name.
  getName: () => modelName ?? Platform.OS,
  getLocale: () => getLocales()[0].languageTag,
};
