import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

interface CourseFactProps {
  icon: IconName;
  label: string;
}

export function CourseFact({
  icon,
  label,
}: Readonly<CourseFactProps>): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} size={14} tone="muted" />
      <Text variant="caption" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  );
}
