import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";

import type { LectureActionProps } from "./lecture-action-props";

export function LectureHeading({
  course,
  lecture,
}: Readonly<LectureActionProps>): ReactNode {
  const { t } = useTranslation("player");
  const format = useFormat();
  const isCompleted = useStore(
    useAccount().progress.store,
    (state) => state.byLectureId[lecture.id]?.completed,
  );

  return (
    <View>
      <Text role="heading" variant="heading">
        {format.localize(lecture, "title")}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text tone="muted" className="shrink">
          {format.details([
            format.localize(course, "title"),
            t("lectureOfTotal", {
              number: course.lectures.indexOf(lecture) + 1,
              total: course.lectures.length,
            }),
          ])}
        </Text>
        {isCompleted && (
          <Pill tone="success" icon="checkmark" label={t("completed")} />
        )}
      </View>
    </View>
  );
}
