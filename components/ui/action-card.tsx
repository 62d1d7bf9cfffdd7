import type { ReactNode } from "react";

import type { TileColor } from "@/constants/theme";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { RowText } from "./row-text";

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
      <RowText label={title} description={subtitle} weight="semibold" />
      {trailing ?? <Icon name="chevron-forward" size={18} tone="muted" />}
    </Card>
  );
}
