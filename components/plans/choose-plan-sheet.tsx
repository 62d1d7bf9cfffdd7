import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type MenuAction, MenuSheet } from "@/components/ui/menu-sheet";
import { showToast } from "@/components/ui/toast";
import { usePlans } from "@/hooks/plans/use-plans";
import { useAccount } from "@/hooks/use-account";
import { useDeferredAction } from "@/hooks/use-deferred-action";
import type { Lecture } from "@/lib/catalogue/course";
import {
  appendLectures,
  MAX_LECTURE_COUNT,
  type StudyPlan,
} from "@/lib/plans/plan";

import { NameSheet } from "./name-sheet";

interface ChoosePlanSheetProps {
  /** At most MAX_LECTURE_COUNT. */
  lectures: Lecture[];
  suggestedName: string;
  visible: boolean;
  onClose: () => void;
  onAdded?: () => void;
}

export function ChoosePlanSheet({
  lectures,
  suggestedName,
  onAdded,
  ...sheetProps
}: Readonly<ChoosePlanSheetProps>): ReactNode {
  const { t } = useTranslation(["plans", "common"]);
  const { plans } = useAccount();
  const deferred = useDeferredAction();
  const existingPlans = usePlans();
  const [isCreating, setIsCreating] = useState(false);

  function confirmAddition({ name }: StudyPlan): void {
    showToast(t("add.success", { name }), "success");
    onAdded?.();
  }

  function createPlan(name: string): void {
    const plan = plans.create({ name, lectures });
    deferred.defer(() => confirmAddition(plan));
  }

  function findRefusalReason({ items }: StudyPlan): string | undefined {
    const itemCount = appendLectures(items, lectures).length;
    if (itemCount === items.length) return t("add.alreadyAdded");
    if (itemCount > MAX_LECTURE_COUNT)
      return t("add.limit", { limit: MAX_LECTURE_COUNT });
    return undefined;
  }

  function getPlanAction(plan: StudyPlan): MenuAction {
    const refusalReason = findRefusalReason(plan);
    return {
      icon: "list",
      color: refusalReason ? "gray" : "indigo",
      label: plan.name,
      description:
        refusalReason ?? t("common:lectureCount", { count: plan.items.length }),
      disabled: refusalReason !== undefined,
      onSelect() {
        plans.addLectures(plan.id, lectures);
        confirmAddition(plan);
      },
    };
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={t("add.toPlan")}
        message={existingPlans.length === 0 ? t("empty.message") : undefined}
        actions={[
          {
            icon: "add",
            color: "green",
            label: t("plan.create"),
            onSelect: () => setIsCreating(true),
          },
          ...existingPlans.map(getPlanAction),
        ]}
      />
      <NameSheet
        kind="plan"
        action="create"
        initialValue={suggestedName}
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        onSubmit={createPlan}
        onDismissed={deferred.run}
      />
    </>
  );
}
