import type { DeviceAdapters } from "@/lib/device/adapters";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import { voucherMethod } from "@/lib/payments/voucher-method";
import { testCardMethod } from "@/test/support/payments/test-card-method";

import { createFakeAppState } from "./fake-app-state";
import { createFakeBackgroundTask } from "./fake-background-task";
import { createFakeClock } from "./fake-clock";
import {
  createFakeDownloadAdapters,
  type FakeDownloadOptions,
} from "./fake-downloads";
import { createFakeFileSharing } from "./fake-file-sharing";
import { createFakeImagePicker } from "./fake-image-picker";
import { createFakeLocalNotifications } from "./fake-local-notifications";
import { createFakeNetwork } from "./fake-network";
import { fakePasskeys } from "./fake-passkeys";
import { fakeRandom } from "./fake-random";
import { createFakeOrientation, createFakeScreenCapture } from "./fake-screen";
import { createFakeScreenReader } from "./fake-screen-reader";
import {
  createFakeSecureStorage,
  createFakeStorage,
  createMemoryStorage,
} from "./fake-storage";

interface FakeAdapterOptions {
  apiBaseUrl: string;
  /** Where the fakes keep what outlives the app; in memory by default. */
  backingStorage?: KeyValueStorage;
  downloads?: FakeDownloadOptions;
  locale?: string;
  onError?(error: unknown): void;
}

/** A simulated device, with controls for tests. It imports no native module. */
export function createFakeAdapters({
  apiBaseUrl,
  backingStorage = createMemoryStorage(),
  downloads,
  locale = "en-US",
  onError = console.error,
}: FakeAdapterOptions) {
  const clock = createFakeClock(backingStorage);
  return {
    apiBaseUrl,
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    clock,
    deviceInfo: { getName: () => "Preview", getLocale: () => locale },
    errorReporter: { report: onError },
    fileSharing: createFakeFileSharing(),
    imagePicker: createFakeImagePicker(),
    localNotifications: createFakeLocalNotifications(backingStorage, clock),
    network: createFakeNetwork(backingStorage),
    orientation: createFakeOrientation(),
    passkeys: fakePasskeys,
    paymentMethods: [voucherMethod, testCardMethod],
    random: fakeRandom,
    screenCapture: createFakeScreenCapture(),
    screenReader: createFakeScreenReader(),
    secureStorage: createFakeSecureStorage(backingStorage),
    storage: createFakeStorage(backingStorage),
    ...createFakeDownloadAdapters(downloads),
  } satisfies DeviceAdapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
