import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { SkeletonList } from "@/components/ui/skeleton";
import { GRADIENTS } from "@/constants/theme";
import { usePlanGroups, usePlans, usePlanSync } from "@/hooks/plans/use-plans";
import { useAccount } from "@/hooks/use-account";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useRefreshAccount } from "@/hooks/use-refresh-account";
import { groupPlans, type PlanGroup, type StudyPlan } from "@/lib/plans/plan";

import { GroupHeader } from "./group-header";
import { NameSheet } from "./name-sheet";
import { NewPlanSheet } from "./new-plan-sheet";
import { PlanCard } from "./plan-card";

type ListRow =
  | { type: "group"; record: PlanGroup; planCount: number }
  | { type: "plan"; record: StudyPlan };

function buildRows(allPlans: StudyPlan[], groups: PlanGroup[]): ListRow[] {
  return groupPlans(allPlans, groups).flatMap(({ group, plans }) => {
    const rows = plans.map((record): ListRow => ({ type: "plan", record }));
    return group
      ? [{ type: "group", record: group, planCount: plans.length }, ...rows]
      : rows;
  });
}

/** A plan can be created whether or not the first sync succeeded. */
function NoPlans({ onCreate }: Readonly<{ onCreate: () => void }>): ReactNode {
  const { t } = useTranslation(["plans", "common"]);
  const { data: hasSynced, isPending, refetch } = usePlanSync();
  const isOffline = useIsOffline();

  if (isPending && !isOffline) return <SkeletonList rowCount={3} />;
  return (
    <>
      {!hasSynced && !isOffline && (
        <Notice
          tone="warning"
          message={t("syncFailed")}
          action={{ label: t("common:actions.retry"), onPress: refetch }}
        />
      )}
      <EmptyState
        icon="list"
        gradient={GRADIENTS.purple}
        sideIcons={["play", "calendar"]}
        title={t("empty.title")}
        message={t("empty.message")}
        action={{ label: t("plan.create"), onPress: onCreate }}
      />
    </>
  );
}

export function PlanList(): ReactNode {
  const { t } = useTranslation("plans");
  const { plans } = useAccount();
  const refreshAccount = useRefreshAccount();
  const rows = buildRows(usePlans(), usePlanGroups());
  const [sheet, setSheet] = useState<"plan" | "group" | null>(null);

  return (
    <>
      <List
        data={rows}
        gap={12}
        keyExtractor={({ record }) => record.id}
        getItemType={({ type }) => type}
        onRefresh={refreshAccount}
        renderItem={({ item }) =>
          item.type === "plan" ? (
            <PlanCard plan={item.record} />
          ) : (
            // The key keeps a recycled header from showing another group's sheet or draft.
            <GroupHeader
              key={item.record.id}
              group={item.record}
              planCount={item.planCount}
            />
          )
        }
        ListHeaderComponent={
          rows.length > 0 ? (
            <View className="flex-row flex-wrap gap-2 pb-3">
              <Button
                variant="tinted"
                size="small"
                icon="add"
                label={t("plan.create")}
                onPress={() => setSheet("plan")}
                className="grow"
              />
              <Button
                variant="tinted"
                size="small"
                icon="folder-outline"
                label={t("group.create")}
                onPress={() => setSheet("group")}
                className="grow"
              />
            </View>
          ) : null
        }
        ListEmptyComponent={<NoPlans onCreate={() => setSheet("plan")} />}
      />
      <NewPlanSheet visible={sheet === "plan"} onClose={() => setSheet(null)} />
      <NameSheet
        kind="group"
        action="create"
        visible={sheet === "group"}
        onClose={() => setSheet(null)}
        onSubmit={(name) => plans.groups.save({ name })}
      />
    </>
  );
}
