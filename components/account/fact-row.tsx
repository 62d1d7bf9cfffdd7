import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { RowText } from "@/components/ui/row-text";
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
      <RowText weight="semibold" label={title} description={text} />
    </View>
  );
}
