import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SaveLecturesButton } from "@/components/downloads/save-lectures-button";
import { AddCourseToPlanButton } from "@/components/plans/add-course-to-plan-button";
import { TranscriptSearchButton } from "@/components/transcripts/transcript-search-button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import {
  type Course,
  hasCourseAccess,
  isCourseLocked,
} from "@/lib/catalogue/course";

/** What the Lectures tab shows above its rows. */
export function LecturesHeader({
  course,
}: Readonly<{ course: Course }>): ReactNode {
  const { t } = useTranslation(["catalogue", "downloads"]);

  if (course.lectures.length === 0) {
    return (
      <EmptyState
        icon="videocam"
        title={t("course.noLecturesTitle")}
        message={t("course.noLecturesMessage")}
      />
    );
  }
  if (isCourseLocked(course)) {
    return <Notice icon="lock-closed" message={t("course.locked")} />;
  }
  return (
    hasCourseAccess(course) && (
      <View className="flex-row items-center gap-2">
        <SaveLecturesButton
          label={t("downloads:save.course")}
          lectures={course.lectures}
          className="flex-1"
        />
        <AddCourseToPlanButton courseId={course.id} />
        <TranscriptSearchButton courseId={course.id} />
      </View>
    )
  );
}
