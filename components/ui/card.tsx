import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "./class-names";
import { Pressable } from "./pressable";

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  /** Draws a bar on the start edge, usually in a course's colour. */
  edgeColor?: string;
  padded?: boolean;
  className?: string;
  accessibilityLabel?: string;
}

export function Card({
  onPress,
  edgeColor,
  padded = true,
  className,
  accessibilityLabel,
  children,
}: Readonly<CardProps>): ReactNode {
  const props = {
    "aria-label": accessibilityLabel,
    className: joinClasses(
      "overflow-hidden rounded-2xl bg-fill",
      padded && "p-4",
      className,
    ),
    children: (
      <>
        {edgeColor ? (
          <View
            className="absolute bottom-0 start-0 top-0 w-1"
            style={{ backgroundColor: edgeColor }}
          />
        ) : null}
        {children}
      </>
    ),
  };

  return onPress ? (
    <Pressable {...props} onPress={() => onPress()} />
  ) : (
    <View {...props} />
  );
}
