import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { GradientSurface } from "@/components/ui/gradient-surface";
import { Text } from "@/components/ui/text";

interface AuthHeadingProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** `children` is the symbol on the tile above the title. */
export function AuthHeading({
  title,
  message,
  children,
}: Readonly<AuthHeadingProps>): ReactNode {
  return (
    <View className="gap-1 pb-2">
      <GradientSurface
        patternSize={32}
        className="mb-3 size-16 items-center justify-center rounded-button"
      >
        {children}
      </GradientSurface>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
