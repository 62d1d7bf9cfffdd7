import type { ReactNode } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from "react-native";

import { useHaptics } from "@/hooks/use-haptics";

import { joinClasses } from "./class-names";

interface PressableProps extends NativePressableProps {
  /** Plays the selection haptic; for controls that change a value. */
  haptic?: boolean;
}

export function Pressable({
  haptic = false,
  className,
  onPress,
  ...props
}: Readonly<PressableProps>): ReactNode {
  const haptics = useHaptics();

  return (
    <NativePressable
      role={props.accessibilityRole ? undefined : "button"}
      {...props}
      className={joinClasses("active:opacity-60", className)}
      onPress={(event) => {
        if (haptic) haptics.playSelection();
        onPress?.(event);
      }}
    />
  );
}
