import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { TileColor } from "@/constants/theme";

interface FactRowProps {
  icon: IconName;
  color: TileColor;
  title: string;
  text: string;
}

/** A row of a RowGroup whose text runs over several lines. */
export function FactRow({
  icon,
  color,
  title,
  text,
}: Readonly<FactRowProps>): ReactNode {
  return (
    <View className="flex-row gap-3 px-4 py-3">
      <View className="pt-1">
        <IconTile icon={icon} color={color} />
      </View>
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" tone="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}
