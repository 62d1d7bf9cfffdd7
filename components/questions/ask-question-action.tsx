import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { LectureActionProps } from "@/components/player/lecture-action-props";
import { ActionTile } from "@/components/ui/action-tile";
import { getAskRoute } from "@/lib/questions/routes";

interface AskQuestionActionProps extends LectureActionProps {
  getPositionSec: () => number;
}

export function AskQuestionAction({
  course,
  lecture,
  getPositionSec,
}: Readonly<AskQuestionActionProps>): ReactNode {
  const { t } = useTranslation("player");

  function openComposer(): void {
    const positionSec = Math.floor(getPositionSec());
    router.push(
      getAskRoute({ courseId: course.id, lectureId: lecture.id, positionSec }),
    );
  }

  return (
    <ActionTile
      icon="help-circle-outline"
      tone="browse"
      label={t("actions.ask")}
      onPress={openComposer}
    />
  );
}
