import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import { useToday } from "@/hooks/use-today";
import { countDaysBetween } from "@/lib/calendar/local-date";
import type { StudyDay } from "@/lib/plans/schedule";
import type { StudyTask } from "@/lib/plans/study-tasks";

export function DayHeader({
  day: { date, tasks, durationSec },
}: Readonly<{ day: StudyDay<StudyTask> }>): ReactNode {
  const { t } = useTranslation(["plans", "common"]);
  const format = useFormat();
  const dayOffset = countDaysBetween(useToday(), date);
  const relativeLabels = [t("schedule.today"), t("schedule.tomorrow")];

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-0.5 pt-3">
      <Text role="heading" variant="label">
        {relativeLabels.at(dayOffset) ?? format.weekdayDate(parseISO(date))}
      </Text>
      {tasks.every((task) => task.isFinishedToday) ? (
        <Pill tone="success" icon="checkmark" label={t("schedule.dayDone")} />
      ) : (
        <Text variant="caption" tone="muted">
          {format.details([
            t("common:lectureCount", { count: tasks.length }),
            format.duration(durationSec),
          ])}
        </Text>
      )}
    </View>
  );
}
