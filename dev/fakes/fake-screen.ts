import type { Orientation, OrientationLock } from "@/lib/device/orientation";
import type { ScreenCapture } from "@/lib/device/screen-capture";

export interface FakeScreenCapture extends ScreenCapture {
  isPrevented(): boolean;
}

export interface FakeOrientation extends Orientation {
  getLock(): OrientationLock;
}

export function createFakeScreenCapture(): FakeScreenCapture {
  let isPrevented = false;
  return {
    isPrevented: () => isPrevented,
    async prevent() {
      isPrevented = true;
    },
    async allow() {
      isPrevented = false;
    },
  };
}

export function createFakeOrientation(): FakeOrientation {
  let currentLock: OrientationLock = "any";
  return {
    getLock: () => currentLock,
    async lock(orientationLock) {
      currentLock = orientationLock;
    },
  };
}
