import { useId, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import { useThemeColors } from "@/hooks/use-theme-colors";

/** An eight-point star whose tips touch the edges of a `size` tile, leaving crosses between tiles. */
function createStarPath(size: number): string {
  const outerRadius = size / 2;
  const innerRadius =
    (outerRadius * Math.cos(Math.PI / 4)) / Math.cos(Math.PI / 8);
  const points = Array.from({ length: 16 }, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (index * Math.PI) / 8;
    return `${outerRadius + radius * Math.cos(angle)} ${outerRadius + radius * Math.sin(angle)}`;
  });
  return `M${points.join("L")}Z`;
}

/** Fills its parent. */
export function StarPattern({
  tileSize,
}: Readonly<{ tileSize: number }>): ReactNode {
  const colors = useThemeColors();
  const patternId = useId();

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={tileSize}
          height={tileSize}
          patternUnits="userSpaceOnUse"
        >
          <Path
            d={createStarPath(tileSize)}
            fill="none"
            stroke={colors["on-color"]}
            strokeOpacity={0.16}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
