import { useTranslation } from "react-i18next";

import { useCourse } from "@/hooks/use-course";
import { useFormat } from "@/hooks/use-format";

/** A download can outlive its course, which then has a generic title. */
export function useCourseTitle(courseId: string): string {
  const { t } = useTranslation("downloads");
  const format = useFormat();
  const course = useCourse(courseId).data;
  return course ? format.localize(course, "title") : t("manage.course");
}
