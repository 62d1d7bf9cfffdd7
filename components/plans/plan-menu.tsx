import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { useAccount } from "@/hooks/use-account";
import { useDeferredAction } from "@/hooks/use-deferred-action";
import { useGoBack } from "@/hooks/use-go-back";
import { getPlanEditorRoute } from "@/lib/plans/routes";

import { MovePlanSheet } from "./move-plan-sheet";
import { NameSheet } from "./name-sheet";
import type { PlanProps } from "./plan-boundary";

type PlanSheet = "menu" | "rename" | "move" | "delete";

export function PlanMenu({ plan }: Readonly<PlanProps>): ReactNode {
  const { t } = useTranslation("plans");
  const router = useRouter();
  const goBack = useGoBack();
  const { plans } = useAccount();
  const deferred = useDeferredAction();
  const [sheet, setSheet] = useState<PlanSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  function deletePlan(): void {
    goBack();
    plans.collection.remove(plan.id);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("plan.options")}
        onPress={() => setSheet("menu")}
      />
      <MenuSheet
        visible={sheet === "menu"}
        title={plan.name}
        onClose={closeSheet}
        actions={[
          {
            icon: "create",
            color: "orange",
            label: t("plan.rename"),
            onSelect: () => setSheet("rename"),
          },
          {
            icon: "folder",
            label: t("group.move"),
            onSelect: () => setSheet("move"),
          },
          {
            icon: "calendar",
            color: "indigo",
            label: t("exam.title"),
            onSelect: () => router.push(getPlanEditorRoute(plan.id, "exam")),
          },
          {
            icon: "trash",
            destructive: true,
            label: t("plan.delete"),
            onSelect: () => setSheet("delete"),
          },
        ]}
      />
      <NameSheet
        kind="plan"
        action="rename"
        initialValue={plan.name}
        visible={sheet === "rename"}
        onClose={closeSheet}
        onSubmit={(name) => plans.update(plan.id, { name })}
      />
      <MovePlanSheet
        plan={plan}
        visible={sheet === "move"}
        onClose={closeSheet}
      />
      <ConfirmSheet
        destructive
        visible={sheet === "delete"}
        title={t("deleteTitle", { name: plan.name })}
        message={t("plan.deleteMessage")}
        confirmLabel={t("plan.delete")}
        onConfirm={() => deferred.defer(deletePlan)}
        onDismissed={deferred.run}
        onClose={closeSheet}
      />
    </>
  );
}
