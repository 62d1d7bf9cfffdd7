import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import type { Direction } from "@/constants/preferences";
import { DirectionContext } from "@/hooks/use-direction";

type DirectionViewProps = ViewProps & { direction: Direction };

/** Yoga reads the `direction` style; react-native-web reads this prop, which phones ignore. */
export function getDirectionProps(direction: Direction): { dir: Direction } {
  return { dir: direction };
}

/** Lays its subtree out in `direction`. I18nManager is not used, because it needs a restart. */
export function DirectionView({
  direction,
  style,
  ...props
}: Readonly<DirectionViewProps>): ReactNode {
  return (
    <DirectionContext value={direction}>
      <View
        {...props}
        {...getDirectionProps(direction)}
        style={[{ direction }, style]}
      />
    </DirectionContext>
  );
}
