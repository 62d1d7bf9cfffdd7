import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/ui/query-state";
import { useCourses } from "@/hooks/use-course";
import { useContinueWatching } from "@/hooks/use-progress";
import { selectLecturesInProgress } from "@/lib/home/suggestions";

import { LectureSection, LectureSectionSkeleton } from "./lecture-section";
import { UpNext } from "./up-next";

/** The lectures in progress or, when there are none, what to watch next. */
export function ContinueWatching(): ReactNode {
  const { t } = useTranslation("home");
  const rows = useContinueWatching();
  const query = useCourses(rows.map(({ courseId }) => courseId));

  return (
    <QueryState query={query} skeleton={<LectureSectionSkeleton />}>
      {(courses) => {
        const suggestions = selectLecturesInProgress(rows, courses);
        return suggestions.length > 0 ? (
          <LectureSection
            title={t("continueWatching")}
            suggestions={suggestions}
          />
        ) : (
          <UpNext />
        );
      }}
    </QueryState>
  );
}
