import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PlayerScreen } from "@/components/player/player-screen";

export default function LectureRoute(): ReactNode {
  const { id, courseId, positionSec, planId } = useLocalSearchParams<{
    id: string;
    courseId: string;
    positionSec?: string;
    planId?: string;
  }>();
  const startPositionSec = Number.parseFloat(positionSec ?? "");

  return (
    <PlayerScreen
      lectureId={id}
      courseId={courseId}
      planId={planId}
      startPositionSec={
        Number.isNaN(startPositionSec) ? undefined : startPositionSec
      }
    />
  );
}
