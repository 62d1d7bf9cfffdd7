import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { LectureActionProps } from "@/components/player/lecture-action-props";
import { ActionTile } from "@/components/ui/action-tile";

export function AskQuestionAction(
  _props: Readonly<LectureActionProps & { getPositionSec: () => number }>,
): ReactNode {
  const { t } = useTranslation("player");
  return (
    <ActionTile
      disabled
      icon="help-circle-outline"
      tone="browse"
      label={t("actions.ask")}
      onPress={() => undefined}
    />
  );
}
