import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { LectureActionProps } from "@/components/player/lecture-action-props";
import { ActionTile } from "@/components/ui/action-tile";
import { useFormat } from "@/hooks/use-format";

import { ChoosePlanSheet } from "./choose-plan-sheet";

export function AddToPlanAction({
  course,
  lecture,
}: Readonly<LectureActionProps>): ReactNode {
  const { t } = useTranslation("player");
  const format = useFormat();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ActionTile
        icon="list-outline"
        tone="success"
        label={t("actions.addToPlan")}
        onPress={() => setIsChoosing(true)}
      />
      <ChoosePlanSheet
        lectures={[lecture]}
        suggestedName={format.localize(course, "title")}
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
