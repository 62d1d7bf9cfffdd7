import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { MOTION_DURATION_MS } from "@/constants/theme";

const TOGGLED_SCALE = 2.5;
const MAX_SCALE = 5;

export function toggleZoom(scale: SharedValue<number>): void {
  "worklet";
  const target = scale.get() > 1 ? 1 : TOGGLED_SCALE;
  scale.set(withTiming(target, { duration: MOTION_DURATION_MS }));
}

/** Keeps the edges of the scaled content outside a window side of `length`. */
function limitOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills the window, and zooms by pinch or double tap. */
export function ZoomableView({
  scale,
  children,
}: Readonly<PropsWithChildren<{ scale: SharedValue<number> }>>): ReactNode {
  const { width, height } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      "worklet";
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      offsetX.set(limitOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(limitOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      "worklet";
      toggleZoom(scale);
    },
  });
  const gestures = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), width, scale.get()) },
      { translateY: limitOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  // The detector's view stays untransformed, so pan distances are in window points.
  return (
    <GestureDetector gesture={gestures}>
      <Animated.View
        collapsable={false}
        style={{ flex: 1, overflow: "hidden" }}
      >
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}
