import { voucherMethod } from "@/lib/payments/voucher-method";

import type { DeviceAdapters } from "./adapters";
import { nativeAppState } from "./native/app-state";
import { nativeBackgroundTask } from "./native/background-task";
import { nativeClock } from "./native/clock";
import { nativeDeviceInfo } from "./native/device-info";
import { nativeDownloadFiles } from "./native/download-files";
import { nativeDownloadPlayback } from "./native/download-playback";
import { nativeErrorReporter } from "./native/error-reporter";
import { nativeFileSharing } from "./native/file-sharing";
import { nativeImagePicker } from "./native/image-picker";
import { createNativeStorage } from "./native/key-value-storage";
import { nativeLocalNotifications } from "./native/local-notifications";
import { createNativeNetwork } from "./native/network";
import { nativeOrientation } from "./native/orientation";
import { nativePasskeys } from "./native/passkeys";
import { nativeRandom } from "./native/random";
import { nativeScreenCapture } from "./native/screen-capture";
import { nativeScreenReader } from "./native/screen-reader";
import { createNativeSecureStorage } from "./native/secure-storage";

export function createNativeAdapters(apiBaseUrl: string): DeviceAdapters {
  const storage = createNativeStorage();
  return {
    apiBaseUrl,
    appState: nativeAppState,
    backgroundTask: nativeBackgroundTask,
    clock: nativeClock,
    deviceInfo: nativeDeviceInfo,
    downloadFiles: nativeDownloadFiles,
    downloadPlayback: nativeDownloadPlayback,
    errorReporter: nativeErrorReporter,
    fileSharing: nativeFileSharing,
    imagePicker: nativeImagePicker,
    localNotifications: nativeLocalNotifications,
    network: createNativeNetwork(apiBaseUrl),
    orientation: nativeOrientation,
    passkeys: nativePasskeys,
    paymentMethods: [voucherMethod],
    random: nativeRandom,
    screenCapture: nativeScreenCapture,
    screenReader: nativeScreenReader,
    secureStorage: createNativeSecureStorage(storage.device),
    storage,
  };
}
