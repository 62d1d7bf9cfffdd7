import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CourseCover } from "@/components/course/course-cover";
import { CourseFact } from "@/components/course/course-fact";
import { CourseProgress } from "@/components/course/course-progress";
import { CourseTitle } from "@/components/course/course-title";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { useFormat } from "@/hooks/use-format";
import { useCourseProgress } from "@/hooks/use-progress";
import type { CourseSummary } from "@/lib/catalogue/course";
import { getCourseRoute } from "@/lib/catalogue/routes";

export function EnrolledCourseCard({
  course,
}: Readonly<{ course: CourseSummary }>): ReactNode {
  const { t } = useTranslation("learning");
  const format = useFormat();
  const router = useRouter();
  const { watchedSec } = useCourseProgress(course.id, course.lectureCount);

  return (
    <Card
      onPress={() => router.push(getCourseRoute(course.id))}
      className="gap-2.5"
    >
      <View className="flex-row items-center gap-3">
        <CourseCover
          course={course}
          iconSize={28}
          className="size-16 rounded-xl"
        />
        <View className="flex-1">
          <CourseTitle course={course} />
          <CourseFact
            icon="time-outline"
            label={
              watchedSec > 0
                ? t("watched", { duration: format.duration(watchedSec) })
                : t("notStarted")
            }
          />
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
      <CourseProgress course={course} />
    </Card>
  );
}
