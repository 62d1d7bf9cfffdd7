import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Course } from "@/lib/catalogue/course";

import { SaveLecturesButton } from "./save-lectures-button";

export function SaveCourseButton({
  course,
}: Readonly<{ course: Course }>): ReactNode {
  const { t } = useTranslation("downloads");
  return (
    <SaveLecturesButton
      label={t("save.course")}
      lectures={course.lectures}
      className="grow"
    />
  );
}
