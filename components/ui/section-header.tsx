import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonAction } from "./button";
import { Text } from "./text";

interface SectionHeaderProps {
  title: string;
  action?: ButtonAction;
}

export function SectionHeader({
  title,
  action,
}: Readonly<SectionHeaderProps>): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {action && (
        <Button
          {...action}
          variant="plain"
          size="small"
          className="-my-2 -me-4"
        />
      )}
    </View>
  );
}
