import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { GRADIENTS } from "@/constants/theme";
import { getPlanEditorRoute } from "@/lib/plans/routes";

import type { PlanProps } from "./plan-boundary";

export function LectureListActions({ plan }: Readonly<PlanProps>): ReactNode {
  const { t } = useTranslation("plans");
  const router = useRouter();
  const addAction = {
    label: t("add.title"),
    onPress: () => router.push(getPlanEditorRoute(plan.id, "add")),
  };

  if (plan.items.length === 0) {
    return (
      <EmptyState
        icon="play"
        gradient={GRADIENTS.purple}
        title={t("plan.emptyTitle")}
        message={t("plan.emptyMessage")}
        action={addAction}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...addAction}
        variant="tinted"
        size="small"
        icon="add"
        className="grow"
      />
      {plan.items.length > 1 && (
        <Button
          variant="tinted"
          size="small"
          icon="swap-vertical"
          label={t("reorder.title")}
          onPress={() => router.push(getPlanEditorRoute(plan.id, "reorder"))}
          className="grow"
        />
      )}
    </View>
  );
}
