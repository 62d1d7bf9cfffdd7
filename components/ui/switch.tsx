import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { MOTION_DURATION_MS } from "@/constants/theme";
import { useDirection } from "@/hooks/use-direction";
import { useThemeColors } from "@/hooks/use-theme-colors";

import { joinClasses } from "./class-names";
import { Pressable } from "./pressable";

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  /** Content before the track that toggles the switch too. */
  children?: ReactNode;
  className?: string;
}

const THUMB_STYLE = { width: 26, height: 26, borderRadius: 13 };
const THUMB_TRAVEL = 20;

/** Drawn here because the native switch follows the device's direction, not the app's. */
export function Switch({
  label,
  value,
  onValueChange,
  disabled = false,
  children,
  className,
}: Readonly<SwitchProps>): ReactNode {
  const colors = useThemeColors();
  const travel = useDirection() === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? travel : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <Pressable
      haptic
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className={className ?? "min-h-11 justify-center"}
    >
      {children}
      <View
        className={joinClasses(
          "w-[50px] rounded-full p-0.5",
          value ? "bg-primary" : "bg-track",
          disabled && "opacity-40",
        )}
      >
        <Animated.View
          style={[
            THUMB_STYLE,
            { backgroundColor: colors["on-color"] },
            positionStyle,
          ]}
        />
      </View>
    </Pressable>
  );
}
