import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { LectureActionProps } from "@/components/player/lecture-action-props";
import { ActionTile } from "@/components/ui/action-tile";

export function AddToPlanAction(
  _props: Readonly<LectureActionProps>,
): ReactNode {
  const { t } = useTranslation("player");
  return (
    <ActionTile
      disabled
      icon="list-outline"
      tone="success"
      label={t("actions.addToPlan")}
      onPress={() => undefined}
    />
  );
}
