import type { ReactNode } from "react";
import { View } from "react-native";

import type { TileColor } from "@/constants/theme";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

interface ActionCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: TileColor;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function ActionCard({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  onPress,
}: Readonly<ActionCardProps>): ReactNode {
  return (
    <Card
      padded={false}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 px-4 py-3"
    >
      {leading ?? (icon && <IconTile icon={icon} color={color} size={36} />)}
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? <Icon name="chevron-forward" size={18} tone="muted" />}
    </Card>
  );
}
