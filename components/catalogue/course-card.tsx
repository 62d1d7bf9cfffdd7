import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CourseCover } from "@/components/course/course-cover";
import { CourseFact } from "@/components/course/course-fact";
import { CourseTitle } from "@/components/course/course-title";
import { Pill } from "@/components/ui/pill";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import type { CourseSummary } from "@/lib/catalogue/course";
import { getCourseRoute } from "@/lib/catalogue/routes";

interface CourseCardProps {
  course: CourseSummary;
  isEnrolled: boolean;
}

function CoursePrice({
  course,
  isEnrolled,
}: Readonly<CourseCardProps>): ReactNode {
  const { t } = useTranslation("catalogue");
  const format = useFormat();

  if (isEnrolled) return <Pill label={t("enrolled")} />;
  if (course.priceMinor === 0) return <Pill label={t("free")} tone="success" />;
  return (
    <Text weight="bold">
      {format.money(course.priceMinor, course.currency)}
    </Text>
  );
}

export function CourseCard({
  course,
  isEnrolled,
}: Readonly<CourseCardProps>): ReactNode {
  const { t } = useTranslation("common");
  const router = useRouter();

  return (
    <Pressable
      onPress={() => router.push(getCourseRoute(course.id))}
      className="flex-row items-center gap-3.5 py-3.5"
    >
      <CourseCover
        course={course}
        iconSize={38}
        className="size-23 rounded-2xl"
      />
      <View className="flex-1">
        <CourseTitle course={course} />
        <View className="mb-1 flex-row flex-wrap gap-x-3">
          <CourseFact
            icon="play-circle-outline"
            label={t("lectureCount", { count: course.lectureCount })}
          />
          <CourseFact
            icon="language"
            label={t(`languages.${course.language}`)}
          />
        </View>
        <CoursePrice course={course} isEnrolled={isEnrolled} />
      </View>
    </Pressable>
  );
}
