import type { DeviceAdapters } from "@/lib/device/adapters";

import { getDevApiBaseUrl } from "./api-base-url";
import { BROWSER_DOWNLOAD_OPTIONS } from "./browser-downloads";
import { browserFileSharing } from "./fakes/browser-file-sharing";
import { createBrowserImagePicker } from "./fakes/browser-image-picker";
import { browserPasskeys } from "./fakes/browser-passkeys";
import { createFakeAdapters, type FakeAdapters } from "./fakes/fake-adapters";

declare global {
  interface Window {
    /** For end-to-end tests and the browser console. */
    fakeAdapters: FakeAdapters;
  }
}

/** Fakes on localStorage, so that a reload is a force-quit. */
export function createDevAdapters(): DeviceAdapters {
  const adapters = createFakeAdapters({
    apiBaseUrl:
      localStorage.getItem("mudarraj.apiBaseUrl") ??
      getDevApiBaseUrl(location.hostname),
    backingStorage: localStorage,
    downloads: BROWSER_DOWNLOAD_OPTIONS,
    locale: navigator.language,
    onError: (error) => console.error(error),
  });
  adapters.fileSharing = browserFileSharing;
  adapters.imagePicker = createBrowserImagePicker();
  adapters.passkeys = browserPasskeys;

  document.addEventListener("visibilitychange", () =>
    adapters.appState.setActive(!document.hidden),
  );
  for (const eventName of ["online", "offline"]) {
    window.addEventListener(eventName, () =>
      adapters.network.setStatus({ isOnline: navigator.onLine }),
    );
  }

  window.fakeAdapters = adapters;
  return adapters;
}
