import { useIsFocused } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { PageScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { usePlan, usePlanSync } from "@/hooks/plans/use-plans";
import { useGoBack } from "@/hooks/use-go-back";
import type { StudyPlan } from "@/lib/plans/plan";

export interface PlanProps {
  plan: StudyPlan;
}

interface PlanBoundaryProps {
  planId: string;
  screen: ComponentType<PlanProps>;
}

function MissingPlan(): ReactNode {
  const { t } = useTranslation(["plans", "common"]);
  const goBack = useGoBack();

  return (
    <QueryState query={usePlanSync()} skeleton={<SkeletonList />}>
      {() => (
        <EmptyState
          icon="list"
          title={t("missing.title")}
          message={t("missing.message")}
          action={{ label: t("common:actions.back"), onPress: goBack }}
        />
      )}
    </QueryState>
  );
}

/** Renders `screen` while the plan exists: another device can delete it at any time. */
export function PlanBoundary({
  planId,
  screen: Screen,
}: Readonly<PlanBoundaryProps>): ReactNode {
  const plan = usePlan(planId);
  // The page of a plan that was just deleted is still visible while it slides away.
  const isFocused = useIsFocused();
  if (plan) return <Screen plan={plan} />;
  return <PageScreen>{isFocused && <MissingPlan />}</PageScreen>;
}
