import type { ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "./class-names";

export function Divider({
  className,
}: Readonly<{ className?: string }>): ReactNode {
  return <View className={joinClasses("h-px bg-border", className)} />;
}
