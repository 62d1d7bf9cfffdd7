import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { joinClasses } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { SOFT_BACKGROUNDS } from "./tone-classes";

interface PillProps {
  label: string;
  tone?: Tone | "neutral";
  icon?: IconName;
}

export function Pill({
  label,
  tone = "accent",
  icon,
}: Readonly<PillProps>): ReactNode {
  const contentTone = tone === "neutral" ? "muted" : tone;

  return (
    // The outer row keeps the pill at its content's width in a column without fixing its alignment in a row.
    <View className="flex-row">
      <View
        className={joinClasses(
          "shrink flex-row items-center gap-1 rounded-full px-2.5 py-0.5",
          tone === "neutral" ? "bg-border" : SOFT_BACKGROUNDS[tone],
        )}
      >
        {icon && <Icon name={icon} size={13} tone={contentTone} />}
        <Text
          variant="micro"
          weight="semibold"
          tone={contentTone}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
