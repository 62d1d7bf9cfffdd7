import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { View } from "react-native";

import { GUTTER } from "@/constants/theme";
import { usePendingAction } from "@/hooks/use-pending-action";

interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  "onRefresh" | "refreshing"
> {
  /** Enables pull to refresh; the indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** The space between items. */
  gap?: number;
  gutter?: number;
  ref?: Ref<FlashListRef<Item>>;
}

export function List<Item>({
  onRefresh,
  gap = 0,
  gutter = GUTTER,
  contentContainerStyle,
  ...props
}: Readonly<ListProps<Item>>): ReactNode {
  const refresh = usePendingAction(onRefresh);

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // By default FlashList anchors the first visible item, which hides items inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={
        gap > 0 ? () => <View style={{ height: gap }} /> : undefined
      }
      {...props}
      contentContainerStyle={[
        { paddingHorizontal: gutter, paddingTop: 8, paddingBottom: GUTTER },
        contentContainerStyle,
      ]}
      refreshing={refresh.isPending}
      onRefresh={onRefresh && refresh.run}
    />
  );
}
