import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useThemeColors } from "@/hooks/use-theme-colors";

import { joinClasses } from "./class-names";

interface SkeletonListProps {
  rowCount?: number;
  thumbnailClassName?: string;
}

const PULSE_DURATION_MS = 900;

/** A pulsing block; `className` gives its size and, optionally, its radius. */
export function Skeleton({
  className,
}: Readonly<{ className: string }>): ReactNode {
  const colors = useThemeColors();
  const opacity = useSharedValue(0.75);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.35, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <View
      className={joinClasses(
        "overflow-hidden",
        !className.includes("rounded") && "rounded-lg",
        className,
      )}
    >
      <Animated.View
        style={[{ flex: 1, backgroundColor: colors.track }, pulseStyle]}
      />
    </View>
  );
}

export function SkeletonList({
  rowCount = 5,
  thumbnailClassName = "size-14 rounded-2xl",
}: Readonly<SkeletonListProps>): ReactNode {
  return (
    <View className="gap-5 py-2">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton className={thumbnailClassName} />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-3 w-1/2" />
          </View>
        </View>
      ))}
    </View>
  );
}
