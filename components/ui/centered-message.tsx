import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

interface CenteredMessageProps {
  title: string;
  message?: string;
  titleVariant?: "section" | "heading";
}

export function CenteredMessage({
  title,
  message,
  titleVariant = "section",
}: Readonly<CenteredMessageProps>): ReactNode {
  return (
    <View className="max-w-80 gap-1.5">
      <Text role="heading" variant={titleVariant} align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
