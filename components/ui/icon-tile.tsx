import type { ReactNode } from "react";
import { View } from "react-native";

import { TILE_COLORS, type TileColor } from "@/constants/theme";

import { Icon, type IconName } from "./icon";

interface IconTileProps {
  icon: IconName;
  color?: TileColor;
  size?: number;
}

export function IconTile({
  icon,
  color = "blue",
  size = 32,
}: Readonly<IconTileProps>): ReactNode {
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: TILE_COLORS[color],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} tone="on-color" />
    </View>
  );
}
