import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { MenuSheet } from "@/components/ui/menu-sheet";
import { useEntryTitle } from "@/hooks/plans/use-entry-title";
import { useAccount } from "@/hooks/use-account";
import type { PlanEntry } from "@/lib/plans/entries";

import type { PlanProps } from "./plan-boundary";

export function EntryMenu({
  plan,
  entry,
}: Readonly<PlanProps & { entry: PlanEntry }>): ReactNode {
  const { t } = useTranslation("plans");
  const { plans } = useAccount();
  const title = useEntryTitle(entry);
  const [isVisible, setIsVisible] = useState(false);
  const { lectureId } = entry;
  const index = plan.items.findIndex((item) => item.lectureId === lectureId);
  const lastIndex = plan.items.length - 1;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        tone="muted"
        label={t("optionsFor", { name: title })}
        onPress={() => setIsVisible(true)}
      />
      <MenuSheet
        visible={isVisible}
        title={title}
        onClose={() => setIsVisible(false)}
        actions={[
          {
            icon: "arrow-up",
            label: t("entry.moveToStart"),
            disabled: index === 0,
            onSelect: () => plans.moveLecture(plan.id, lectureId, 0),
          },
          {
            icon: "arrow-down",
            label: t("entry.moveToEnd"),
            disabled: index === lastIndex,
            onSelect: () => plans.moveLecture(plan.id, lectureId, lastIndex),
          },
          {
            icon: "remove-circle",
            destructive: true,
            label: t("entry.remove"),
            onSelect: () => plans.removeLecture(plan.id, lectureId),
          },
        ]}
      />
    </>
  );
}
