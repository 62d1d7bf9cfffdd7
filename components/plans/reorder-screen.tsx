import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { Button } from "@/components/ui/button";
import { PageScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { MOTION_DURATION_MS } from "@/constants/theme";
import { usePlanEntries } from "@/hooks/plans/use-plan-entries";
import { useAccount } from "@/hooks/use-account";
import { useGoBack } from "@/hooks/use-go-back";
import { useHaptics } from "@/hooks/use-haptics";

import type { PlanProps } from "./plan-boundary";
import { ReorderRow } from "./reorder-row";

const CONTENT_STYLE = { paddingHorizontal: 16, paddingVertical: 8 };

/** A page of its own, because a sortable list mounts every row. */
export function ReorderScreen({ plan }: Readonly<PlanProps>): ReactNode {
  const { t } = useTranslation(["plans", "common"]);
  const goBack = useGoBack();
  const haptics = useHaptics();
  const { plans } = useAccount();
  const entries = usePlanEntries(plan.items);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  function moveLecture(lectureId: string, toIndex: number): void {
    plans.moveLecture(plan.id, lectureId, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t("reorder.moved", { number: toIndex + 1, total: entries.length }),
    );
  }

  return (
    <PageScreen
      title={t("reorder.title")}
      scroll={false}
      header={
        <Text variant="caption" tone="muted" align="center">
          {t("reorder.hint")}
        </Text>
      }
      footer={<Button label={t("common:actions.done")} onPress={goBack} />}
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={CONTENT_STYLE}
      >
        <Sortable.Grid
          customHandle
          data={entries}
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
            if (fromIndex !== toIndex) moveLecture(key, toIndex);
          }}
          renderItem={({ item, index }) => (
            <ReorderRow
              entry={item}
              index={index}
              isLast={index === entries.length - 1}
              onMove={moveLecture}
            />
          )}
        />
      </Animated.ScrollView>
    </PageScreen>
  );
}
