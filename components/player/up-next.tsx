import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Cover } from "@/components/ui/cover";
import { Pressable } from "@/components/ui/pressable";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useOpenLecture } from "@/hooks/player/use-lecture-navigation";
import { useCourse } from "@/hooks/use-course";
import { useFormat } from "@/hooks/use-format";
import type { Lecture } from "@/lib/catalogue/course";

export function UpNext({ lecture }: Readonly<{ lecture: Lecture }>): ReactNode {
  const { t } = useTranslation(["player", "catalogue"]);
  const format = useFormat();
  const openLecture = useOpenLecture();
  // In a study plan the next lecture can belong to another course.
  const lectures = useCourse(lecture.courseId).data?.lectures ?? [];
  const number = lectures.findIndex(({ id }) => id === lecture.id) + 1;

  return (
    <View className="gap-2 pt-4">
      <SectionHeader title={t("upNext")} />
      <Pressable
        onPress={() => openLecture(lecture)}
        className="flex-row items-center gap-3"
      >
        <Cover
          id={lecture.courseId}
          icon="play"
          iconSize={20}
          className="h-14 w-20 rounded-xl"
        />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {format.localize(lecture, "title")}
          </Text>
          <Text variant="caption" tone="muted">
            {format.details([
              number > 0 && t("catalogue:lecture.number", { number }),
              format.duration(lecture.durationSec),
            ])}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
