import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import type { ColorToken } from "@/constants/theme";
import { useDirection } from "@/hooks/use-direction";
import { useThemeColors } from "@/hooks/use-theme-colors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorToken;
  /** Overrides `tone` with a colour that is not a token, such as a cover's. */
  color?: string;
}

// Playback icons are absent on purpose: they point the same way in every language.
const DIRECTIONAL_ICON =
  /^((chevron|arrow|caret)-(back|forward|undo|redo)|send|log-(in|out)|exit|open|list)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** Decorative: the control that contains it carries the label. */
export function Icon({
  name,
  size = 22,
  tone = "foreground",
  color,
}: Readonly<IconProps>): ReactNode {
  const colors = useThemeColors();
  const isMirrored = useDirection() === "rtl" && DIRECTIONAL_ICON.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={isMirrored ? MIRRORED_STYLE : undefined}
    />
  );
}
