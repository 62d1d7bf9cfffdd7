import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import { useThemeColors } from "@/hooks/use-theme-colors";

export const SKIP_SEC = 10;

const FORWARD_ARROW = "M34 20a14 14 0 1 1-14-14h4M20.5 2l4 4-4 4";
const BACKWARD_ARROW = "M6 20a14 14 0 1 0 14-14h-4M19.5 2l-4 4 4 4";

interface SkipButtonProps {
  offsetSec: number;
  onPress: (offsetSec: number) => void;
}

export function SkipButton({
  offsetSec,
  onPress,
}: Readonly<SkipButtonProps>): ReactNode {
  const { t } = useTranslation("player");
  const format = useFormat();
  const colors = useThemeColors();
  const isForward = offsetSec > 0;
  const seconds = Math.abs(offsetSec);

  return (
    <Pressable
      aria-label={t(isForward ? "controls.forward" : "controls.rewind", {
        seconds,
      })}
      onPress={() => onPress(offsetSec)}
      className="size-14 items-center justify-center"
    >
      <View aria-hidden className="absolute">
        <Svg width={40} height={40}>
          <Path
            d={isForward ? FORWARD_ARROW : BACKWARD_ARROW}
            fill="none"
            stroke={colors["on-color"]}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text
        variant="micro"
        weight="bold"
        tone="on-color"
        allowFontScaling={false}
      >
        {format.number(seconds)}
      </Text>
    </Pressable>
  );
}
