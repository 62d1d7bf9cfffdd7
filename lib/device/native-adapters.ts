import type { DeviceAdapters } from "./adapters";
import { nativeAppState } from "./native/app-state";
import { nativeClock } from "./native/clock";
import { nativeDeviceInfo } from "./native/device-info";
import { nativeDownloadFiles } from "./native/download-files";
import { nativeDownloadPlayback } from "./native/download-playback";
import { nativeErrorReporter } from "./native/error-reporter";
import { createNativeStorage } from "./native/key-value-storage";
import { nativeLocalNotifications } from "./native/local-notifications";
import { createNativeNetwork } from "./native/network";
import { nativeOrientation } from "./native/orientation";
import { nativeRandom } from "./native/random";
import { nativeScreenCapture } from "./native/screen-capture";
import { nativeScreenReader } from "./native/screen-reader";
import { createNativeSecureStorage } from "./native/secure-storage";

export function createNativeAdapters(apiBaseUrl: string): DeviceAdapters {
  const storage = createNativeStorage();
  return {
    apiBaseUrl,
    appState: nativeAppState,
    clock: nativeClock,
    deviceInfo: nativeDeviceInfo,
    downloadFiles: nativeDownloadFiles,
    downloadPlayback: nativeDownloadPlayback,
    errorReporter: nativeErrorReporter,
    localNotifications: nativeLocalNotifications,
    network: createNativeNetwork(apiBaseUrl),
    orientation: nativeOrientation,
    random: nativeRandom,
    screenCapture: nativeScreenCapture,
    screenReader: nativeScreenReader,
    secureStorage: createNativeSecureStorage(storage.device),
    storage,
  };
}
