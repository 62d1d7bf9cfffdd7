import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { BrowsePrompt } from "@/components/catalogue/browse-prompt";
import { QueryState } from "@/components/ui/query-state";
import { useAccount } from "@/hooks/use-account";
import { useCourses, useEnrolledCourses } from "@/hooks/use-course";
import type { CourseSummary } from "@/lib/catalogue/course";
import {
  selectNextLectures,
  selectUpNextCourseIds,
} from "@/lib/home/suggestions";

import { LectureSection, LectureSectionSkeleton } from "./lecture-section";

function NextLectures({
  enrolledCourses,
}: Readonly<{ enrolledCourses: CourseSummary[] }>): ReactNode {
  const { t } = useTranslation("home");
  const progress = useStore(
    useAccount().progress.store,
    (state) => state.byLectureId,
  );
  const query = useCourses(
    selectUpNextCourseIds(enrolledCourses, Object.values(progress)),
  );

  return (
    <QueryState query={query} skeleton={<LectureSectionSkeleton />}>
      {(courses) => {
        const suggestions = selectNextLectures(courses, progress);
        return suggestions.length > 0 ? (
          <LectureSection title={t("upNext")} suggestions={suggestions} />
        ) : (
          <BrowsePrompt
            icon="checkmark-done"
            title={t("caughtUp.title")}
            message={t("caughtUp.message")}
          />
        );
      }}
    </QueryState>
  );
}

export function UpNext(): ReactNode {
  const { t } = useTranslation("home");
  const query = useEnrolledCourses();

  return (
    <QueryState query={query} skeleton={<LectureSectionSkeleton />}>
      {(courses) =>
        courses.length > 0 ? (
          <NextLectures enrolledCourses={courses} />
        ) : (
          <BrowsePrompt
            icon="play"
            title={t("empty.title")}
            message={t("empty.message")}
          />
        )
      }
    </QueryState>
  );
}
