import type { ReactNode } from "react";
import { View } from "react-native";

import { Text, type TextProps } from "./text";

interface RowTextProps extends Pick<TextProps, "variant" | "weight" | "tone"> {
  label: string;
  description?: string;
}

/** A label above its description; fills the free width of a row. The text props style the label. */
export function RowText({
  label,
  description,
  ...labelProps
}: Readonly<RowTextProps>): ReactNode {
  return (
    <View className="flex-1">
      <Text {...labelProps}>{label}</Text>
      {description ? (
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
