import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import {
  findStartEntry,
  isCompleted,
  isPlayable,
  type PlanEntry,
} from "@/lib/plans/entries";
import { getPlanLectureRoute } from "@/lib/plans/routes";

interface PlayPlanButtonProps {
  planId: string;
  entries: PlanEntry[];
}

export function PlayPlanButton({
  planId,
  entries,
}: Readonly<PlayPlanButtonProps>): ReactNode {
  const { t } = useTranslation(["plans", "common"]);
  const router = useRouter();
  const startEntry = findStartEntry(entries);
  if (!startEntry) return null;
  const isInProgress =
    !isCompleted(startEntry) &&
    entries.filter(isPlayable).some(({ progress }) => progress);

  return (
    <Button
      icon="play"
      label={isInProgress ? t("common:actions.continue") : t("plan.play")}
      onPress={() =>
        router.push(getPlanLectureRoute(planId, startEntry.lecture))
      }
    />
  );
}
