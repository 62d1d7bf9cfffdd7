import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { type MenuAction, MenuSheet } from "@/components/ui/menu-sheet";
import { showToast } from "@/components/ui/toast";
import { usePlanGroups } from "@/hooks/plans/use-plans";
import { useAccount } from "@/hooks/use-account";
import type { PlanGroup } from "@/lib/plans/plan";

import { NameSheet } from "./name-sheet";
import type { PlanProps } from "./plan-boundary";

interface MovePlanSheetProps extends PlanProps {
  visible: boolean;
  onClose: () => void;
}

export function MovePlanSheet({
  plan,
  ...sheetProps
}: Readonly<MovePlanSheetProps>): ReactNode {
  const { t } = useTranslation("plans");
  const { plans } = useAccount();
  const groups = usePlanGroups();
  const [isCreating, setIsCreating] = useState(false);

  function moveToGroup({ id, name }: PlanGroup): void {
    plans.update(plan.id, { groupId: id });
    showToast(t("group.moved", { name }), "success");
  }

  function getGroupAction(group: PlanGroup): MenuAction {
    return group.id === plan.groupId
      ? {
          icon: "exit",
          color: "gray",
          label: t("group.leave", { name: group.name }),
          onSelect: () => plans.update(plan.id, { groupId: null }),
        }
      : {
          icon: "folder",
          label: group.name,
          onSelect: () => moveToGroup(group),
        };
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={t("group.move")}
        actions={[
          {
            icon: "add",
            color: "green",
            label: t("group.create"),
            onSelect: () => setIsCreating(true),
          },
          ...groups.map(getGroupAction),
        ]}
      />
      <NameSheet
        kind="group"
        action="create"
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        onSubmit={(name) => moveToGroup(plans.groups.save({ name }))}
      />
    </>
  );
}
