import type { PaymentMethod } from "@/lib/payments/payment-method";

import type { AppState } from "./app-state";
import type { BackgroundTask } from "./background-task";
import type { Clock } from "./clock";
import type { DeviceInfo } from "./device-info";
import type { DownloadFiles } from "./download-files";
import type { DownloadPlayback } from "./download-playback";
import type { ErrorReporter } from "./error-reporter";
import type { FileSharing } from "./file-sharing";
import type { ImagePicker } from "./image-picker";
import type { StorageProvider } from "./key-value-storage";
import type { LocalNotifications } from "./local-notifications";
import type { Network } from "./network";
import type { Orientation } from "./orientation";
import type { Passkeys } from "./passkeys";
import type { Random } from "./random";
import type { ScreenCapture } from "./screen-capture";
import type { ScreenReader } from "./screen-reader";
import type { SecureStorage } from "./secure-storage";

/** Everything that touches the device. The entry point chooses the implementations. */
export interface DeviceAdapters {
  apiBaseUrl: string;
  appState: AppState;
  backgroundTask: BackgroundTask;
  clock: Clock;
  deviceInfo: DeviceInfo;
  downloadFiles: DownloadFiles;
  downloadPlayback: DownloadPlayback;
  errorReporter: ErrorReporter;
  fileSharing: FileSharing;
  imagePicker: ImagePicker;
  localNotifications: LocalNotifications;
  network: Network;
  orientation: Orientation;
  passkeys: Passkeys;
  paymentMethods: readonly PaymentMethod[];
  random: Random;
  screenCapture: ScreenCapture;
  screenReader: ScreenReader;
  secureStorage: SecureStorage;
  storage: StorageProvider;
}
