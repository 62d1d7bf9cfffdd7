import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { BrowsePrompt } from "@/components/catalogue/browse-prompt";
import { Chips } from "@/components/ui/chips";
import { QueryState } from "@/components/ui/query-state";
import { PageScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { useAccount } from "@/hooks/use-account";
import { useEnrolledCourses } from "@/hooks/use-course";
import { useFormat } from "@/hooks/use-format";
import { useGoBack } from "@/hooks/use-go-back";
import type { Lecture } from "@/lib/catalogue/course";

import { LectureSelector } from "./lecture-selector";
import type { PlanProps } from "./plan-boundary";
import { SelectionFooter } from "./selection-footer";

export function AddLecturesScreen({ plan }: Readonly<PlanProps>): ReactNode {
  const { t } = useTranslation("plans");
  const format = useFormat();
  const goBack = useGoBack();
  const { plans } = useAccount();
  const query = useEnrolledCourses();
  const [courseId, setCourseId] = useState<string>();
  const [selection, setSelection] = useState<Lecture[]>([]);
  const courses = query.data ?? [];
  const course = courses.find(({ id }) => id === courseId) ?? courses.at(0);

  function addSelection(): void {
    plans.addLectures(plan.id, selection);
    goBack();
  }

  if (!course) {
    return (
      <PageScreen title={t("add.title")}>
        <QueryState query={query} skeleton={<SkeletonList />}>
          {() => (
            <BrowsePrompt
              icon="library"
              title={t("add.noCoursesTitle")}
              message={t("add.noCoursesMessage")}
            />
          )}
        </QueryState>
      </PageScreen>
    );
  }

  return (
    <PageScreen
      title={t("add.title")}
      scroll={false}
      header={
        courses.length > 1 && (
          <Chips
            options={courses.map((option) => ({
              value: option.id,
              label: format.localize(option, "title"),
            }))}
            value={course.id}
            onChange={setCourseId}
          />
        )
      }
      footer={
        <SelectionFooter
          selectedCount={selection.length}
          existingCount={plan.items.length}
          onPress={addSelection}
        />
      }
    >
      <LectureSelector
        courseId={course.id}
        existingItems={plan.items}
        selection={selection}
        onChange={setSelection}
      />
    </PageScreen>
  );
}
