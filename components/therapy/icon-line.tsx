import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/constants/theme";

interface IconLineProps {
  icon: IconName;
  text: string;
  tone?: ColorToken;
}

export function IconLine({
  icon,
  text,
  tone = "muted",
}: Readonly<IconLineProps>): ReactNode {
  return (
    <View className="shrink flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={icon} size={15} tone={tone} />
      </View>
      <Text variant="caption" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
