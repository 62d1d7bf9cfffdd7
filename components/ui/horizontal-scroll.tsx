import type { ReactNode } from "react";
import { ScrollView, View, type ViewProps } from "react-native";

import { joinClasses } from "./class-names";

/** A row that scrolls to the screen's edges, across the gutter of its parent. */
export function HorizontalScroll({
  className,
  ...props
}: Readonly<ViewProps>): ReactNode {
  return (
    <View className="-mx-6">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View {...props} className={joinClasses("flex-row px-6", className)} />
      </ScrollView>
    </View>
  );
}
