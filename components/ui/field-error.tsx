import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";

export function FieldError({
  message,
}: Readonly<{ message: string }>): ReactNode {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={16} tone="danger" />
      </View>
      <Text
        role="alert"
        aria-live="polite"
        variant="caption"
        tone="danger"
        className="flex-1"
      >
        {message}
      </Text>
    </View>
  );
}
