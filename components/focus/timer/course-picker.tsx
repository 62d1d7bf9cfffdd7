import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { OptionSheet } from "@/components/ui/option-sheet";
import { Pressable } from "@/components/ui/pressable";
import { QueryState } from "@/components/ui/query-state";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useCourseLabel } from "@/hooks/focus/use-course-label";
import { useTimer } from "@/hooks/focus/use-timer";
import { useAccount } from "@/hooks/use-account";
import { useEnrolledCourses } from "@/hooks/use-course";
import { useFormat } from "@/hooks/use-format";

export function CoursePicker(): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const { dispatch } = useAccount().focus.timer;
  const { courseId } = useTimer();
  const { title, color } = useCourseLabel(courseId);
  const courses = useEnrolledCourses();
  const [isOpen, setIsOpen] = useState(false);
  const courseOptions = (courses.data ?? []).map((course) => ({
    value: course.id,
    label: format.localize(course, "title"),
  }));

  return (
    <View className="max-w-full">
      <Pressable
        aria-label={
          courseId ? t("course.selected", { title }) : t("course.link")
        }
        onPress={() => setIsOpen(true)}
        className="min-h-11 justify-center"
      >
        <View className="flex-row items-center gap-2 rounded-full bg-fill px-4 py-1.5">
          {courseId ? (
            <View
              className="size-2 rounded-full"
              style={{ backgroundColor: color }}
            />
          ) : (
            <Icon name="book-outline" size={15} tone="muted" />
          )}
          <Text weight="medium" numberOfLines={1} className="shrink">
            {courseId ? title : t("course.link")}
          </Text>
          <Icon name="chevron-down" size={15} />
        </View>
      </Pressable>
      <OptionSheet<string | null>
        visible={isOpen}
        title={t("course.title")}
        options={[...courseOptions, { value: null, label: t("course.none") }]}
        value={courseId}
        onChange={(id) => dispatch({ type: "selectCourse", courseId: id })}
        onClose={() => setIsOpen(false)}
      >
        <QueryState
          query={courses}
          skeleton={<Skeleton className="h-14 rounded-2xl" />}
        >
          {({ length }) =>
            length === 0 && <Notice message={t("course.empty")} />
          }
        </QueryState>
      </OptionSheet>
    </View>
  );
}
