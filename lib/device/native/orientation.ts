import * as ScreenOrientation from "expo-screen-orientation";

import type { Orientation, OrientationLock } from "../orientation";

const SYSTEM_LOCKS: Record<OrientationLock, ScreenOrientation.OrientationLock> =
  {
    portrait: ScreenOrientation.OrientationLock.PORTRAIT_UP,
    landscape: ScreenOrientation.OrientationLock.LANDSCAPE,
    any: ScreenOrientation.OrientationLock.DEFAULT,
  };

export const nativeOrientation: Orientation = {
  lock: (orientationLock) =>
    ScreenOrientation.lockAsync(SYSTEM_LOCKS[orientationLock]),
};
