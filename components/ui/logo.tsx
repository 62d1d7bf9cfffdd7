import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import type { ColorToken } from "@/constants/theme";
import { useThemeColors } from "@/hooks/use-theme-colors";

interface LogoProps {
  size?: number;
  tone?: ColorToken;
}

// Three tiers of a lecture hall around a stage that is a play symbol. assets/logo.svg has the same paths.
const TIERS = [
  "M34.4 55A22 22 0 0 1 65.6 55",
  "M23.1 43.6A38 38 0 0 1 76.9 43.6",
  "M11.8 32.3A54 54 0 0 1 88.2 32.3",
];
const STAGE = "M45 64.5V80.5L58.5 72.5Z";

export function Logo({
  size = 48,
  tone = "on-color",
}: Readonly<LogoProps>): ReactNode {
  const color = useThemeColors()[tone];

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d={TIERS.join("")}
        fill="none"
        stroke={color}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Path
        d={STAGE}
        fill={color}
        stroke={color}
        strokeWidth={5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
