import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { joinClasses } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { SOFT_BACKGROUNDS } from "./tone-classes";

interface ActionTileProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

// At a larger scale, a word is wider than a quarter of the screen and breaks.
const MAX_TEXT_SCALE = 1.3;

/** Shares the width of a row equally with its siblings. */
export function ActionTile({
  icon,
  label,
  tone = "accent",
  onPress,
}: Readonly<ActionTileProps>): ReactNode {
  return (
    <Pressable
      aria-label={label}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 px-1"
    >
      <View
        className={joinClasses(
          "size-12 items-center justify-center rounded-2xl",
          SOFT_BACKGROUNDS[tone],
        )}
      >
        <Icon name={icon} tone={tone} />
      </View>
      <Text
        variant="micro"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        align="center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
