import {
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";

import type { ScreenCapture } from "../screen-capture";

export const nativeScreenCapture: ScreenCapture = {
  prevent: () => preventScreenCaptureAsync(),
  allow: () => allowScreenCaptureAsync(),
};
