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
  disabled?: boolean;
}

/** Shares the width of a row equally with its siblings. */
export function ActionTile({
  icon,
  label,
  tone = "accent",
  onPress,
  disabled = false,
}: Readonly<ActionTileProps>): ReactNode {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 px-1"
    >
      <View
        className={joinClasses(
          "size-12 items-center justify-center rounded-2xl",
          disabled ? "bg-fill" : SOFT_BACKGROUNDS[tone],
        )}
      >
        <Icon name={icon} tone={disabled ? "muted" : tone} />
      </View>
      <Text
        variant="micro"
        tone={disabled ? "muted" : "foreground"}
        align="center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
