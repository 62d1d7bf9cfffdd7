import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CourseCover } from "@/components/course/course-cover";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { preventLineBreaks } from "@/components/ui/prevent-line-breaks";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import { getLectureRoute } from "@/lib/catalogue/routes";
import { getGradient } from "@/lib/gradient";
import type { LectureSuggestion } from "@/lib/home/suggestions";

function LectureDetails({
  course,
  lecture,
  positionSec,
  showsNumber = false,
}: Readonly<LectureSuggestion & { showsNumber?: boolean }>): ReactNode {
  const { t } = useTranslation("catalogue");
  const format = useFormat();
  const number = course.lectures.indexOf(lecture) + 1;
  const duration = format.duration(lecture.durationSec - positionSec);
  const isStarted = positionSec > 0;

  return (
    <>
      <Text weight="semibold" numberOfLines={2}>
        {format.localize(lecture, "title")}
      </Text>
      <View className="flex-row gap-3">
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={2}
          className="flex-1"
        >
          {format.details([
            format.localize(course, "title"),
            showsNumber && preventLineBreaks(t("lecture.number", { number })),
          ])}
        </Text>
        <Text variant="caption" tone="muted">
          {isStarted ? t("timeLeft", { duration }) : duration}
        </Text>
      </View>
      {isStarted && (
        <ProgressBar
          value={positionSec / lecture.durationSec}
          label={t("lecture.progress")}
          className="mt-1.5"
        />
      )}
    </>
  );
}

export function FeaturedLectureCard(
  suggestion: Readonly<LectureSuggestion>,
): ReactNode {
  const router = useRouter();
  const { course, lecture } = suggestion;

  return (
    <Card padded={false} onPress={() => router.push(getLectureRoute(lecture))}>
      <CourseCover course={course} className="h-32">
        <View className="size-14 items-center justify-center rounded-full bg-on-color">
          <Icon name="play" size={24} color={getGradient(course.id)[1]} />
        </View>
      </CourseCover>
      <View className="px-4 pb-3.5 pt-2.5">
        <LectureDetails {...suggestion} showsNumber />
      </View>
    </Card>
  );
}

export function CompactLectureCard(
  suggestion: Readonly<LectureSuggestion>,
): ReactNode {
  const router = useRouter();
  const { course, lecture } = suggestion;

  return (
    <Pressable
      onPress={() => router.push(getLectureRoute(lecture))}
      className="flex-row items-center gap-3"
    >
      <CourseCover
        course={course}
        iconSize={22}
        className="h-14 w-20 rounded-xl"
      />
      <View className="flex-1">
        <LectureDetails {...suggestion} />
      </View>
    </Pressable>
  );
}
