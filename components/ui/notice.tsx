import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";

import { Button, type ButtonAction } from "./button";
import { joinClasses } from "./class-names";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { SOFT_BACKGROUNDS } from "./tone-classes";

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({
  message,
  title,
  tone = "accent",
  icon,
  action,
}: Readonly<NoticeProps>): ReactNode {
  const isAlert = tone === "danger" || tone === "warning";

  return (
    <View
      className={joinClasses(
        "flex-row gap-3 rounded-2xl p-3.5",
        SOFT_BACKGROUNDS[tone],
      )}
    >
      <Icon
        name={icon ?? (isAlert ? "alert-circle" : "information-circle")}
        size={20}
        tone={tone}
      />
      <View className="flex-1">
        {title ? <Text weight="semibold">{title}</Text> : null}
        <Text
          role={tone === "danger" ? "alert" : undefined}
          aria-live="polite"
          variant="caption"
        >
          {message}
        </Text>
        {action && (
          <Button
            {...action}
            variant="plain"
            size="small"
            tone={tone}
            className="-mb-2.5 -ms-4 self-start"
          />
        )}
      </View>
    </View>
  );
}
