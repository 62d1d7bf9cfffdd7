import type { ReactNode } from "react";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { MOTION_DURATION_MS } from "@/constants/theme";
import { useHaptics } from "@/hooks/use-haptics";
import type { PlanEntry } from "@/lib/plans/entries";

import { ReorderRow } from "./reorder-row";

interface ReorderPageProps {
  /** The whole plan; `startIndex` and `toIndex` are indexes into it. */
  entries: PlanEntry[];
  startIndex: number;
  onMove: (lectureId: string, toIndex: number) => void;
}

// A sortable grid is not virtualised, and each row has its own gesture and animations.
export const REORDER_PAGE_SIZE = 20;

const CONTENT_STYLE = { paddingHorizontal: 16, paddingVertical: 8 };

export function ReorderPage({
  entries,
  startIndex,
  onMove,
}: Readonly<ReorderPageProps>): ReactNode {
  const haptics = useHaptics();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={CONTENT_STYLE}
    >
      <Sortable.Grid
        customHandle
        data={entries.slice(startIndex, startIndex + REORDER_PAGE_SIZE)}
        keyExtractor={({ lectureId }) => lectureId}
        rowGap={8}
        overDrag="vertical"
        scrollableRef={scrollViewRef}
        activeItemScale={1.03}
        dragActivationDelay={0}
        // By default a finger that moves 5 points within the first frame cancels the drag.
        dragActivationFailOffset={Infinity}
        activationAnimationDuration={MOTION_DURATION_MS}
        dropAnimationDuration={MOTION_DURATION_MS}
        onDragStart={haptics.playSelection}
        onOrderChange={haptics.playSelection}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) onMove(key, startIndex + toIndex);
        }}
        renderItem={({ item, index }) => (
          <ReorderRow
            entry={item}
            index={startIndex + index}
            isLast={startIndex + index === entries.length - 1}
            onMove={onMove}
          />
        )}
      />
    </Animated.ScrollView>
  );
}
