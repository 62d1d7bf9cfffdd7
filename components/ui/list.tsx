import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactNode, type RefObject, useRef } from "react";
import { View } from "react-native";

import { GUTTER } from "@/constants/theme";
import { usePendingAction } from "@/hooks/use-pending-action";

// Without a limit, the extra rows that a fast scroll mounts stay mounted.
const MAX_IDLE_ROW_COUNT = 10;

interface ListProps<Item> extends Omit<
  FlashListProps<Item>,
  "onRefresh" | "refreshing"
> {
  /** Enables pull to refresh; the indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** The space between items. */
  gap?: number;
  gutter?: number;
  ref?: RefObject<FlashListRef<Item> | null>;
}

export function List<Item>({
  onRefresh,
  gap = 0,
  gutter = GUTTER,
  contentContainerStyle,
  ref,
  ...props
}: Readonly<ListProps<Item>>): ReactNode {
  const refresh = usePendingAction(onRefresh);
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // By default FlashList anchors the first visible item, which hides items inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      maxItemsInRecyclePool={MAX_IDLE_ROW_COUNT}
      ItemSeparatorComponent={
        gap > 0 ? () => <View style={{ height: gap }} /> : undefined
      }
      {...props}
      ref={listRef}
      contentContainerStyle={[
        { paddingHorizontal: gutter, paddingTop: 8, paddingBottom: GUTTER },
        contentContainerStyle,
      ]}
      refreshing={refresh.isPending}
      onRefresh={onRefresh && refresh.run}
    />
  );
}
