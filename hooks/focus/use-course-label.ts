import { useTranslation } from "react-i18next";

import { useEnrolledCourses } from "@/hooks/use-course";
import { useFormat } from "@/hooks/use-format";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { getGradient } from "@/lib/gradient";

export interface CourseLabel {
  title: string;
  color: string;
}

/** Also labels time without a course, and a course that the student has since left. */
export function useCourseLabel(courseId: string | null): CourseLabel {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const colors = useThemeColors();
  const course = useEnrolledCourses().data?.find(({ id }) => id === courseId);

  if (courseId === null)
    return { title: t("course.none"), color: colors.muted };
  return {
    title: course ? format.localize(course, "title") : t("course.unknown"),
    color: getGradient(courseId)[0],
  };
}
