import type { ScreenReader } from "@/lib/device/screen-reader";

export interface FakeScreenReader extends ScreenReader {
  setEnabled(isEnabled: boolean): void;
}

export function createFakeScreenReader(): FakeScreenReader {
  let isEnabled = false;
  return {
    isEnabled: async () => isEnabled,
    setEnabled(value) {
      isEnabled = value;
    },
  };
}
