import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { ColorToken } from "@/constants/theme";
import { useThemeColors } from "@/hooks/use-theme-colors";

interface LogoProps {
  size?: number;
  tone?: ColorToken;
}

// A lecture hall from above: three tiers of seats around a play symbol, as in assets/logo.svg.
const TIERS = [
  "M70 34A20 20 0 0 1 61.7 50.2M58.2 52.2A20 20 0 0 1 41.8 52.2M38.3 50.2A20 20 0 0 1 30 34",
  "M82 34A32 32 0 0 1 67.7 60.7M64.2 62.7A32 32 0 0 1 35.8 62.7M32.3 60.7A32 32 0 0 1 18 34",
  "M94 34A44 44 0 0 1 73.7 71.1M70.2 73.1A44 44 0 0 1 29.8 73.1M26.3 71.1A44 44 0 0 1 6 34",
];
const STAGE = "M45.5 24.5V37.5L56.5 31Z";

export function Logo({
  size = 48,
  tone = "on-color",
}: Readonly<LogoProps>): ReactNode {
  const color = useThemeColors()[tone];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={TIERS.join("")} fill="none" stroke={color} strokeWidth={9} />
        <Path
          d={STAGE}
          fill={color}
          stroke={color}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
