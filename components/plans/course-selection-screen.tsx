import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PageScreen } from "@/components/ui/screen";
import { useCourse } from "@/hooks/use-course";
import { useFormat } from "@/hooks/use-format";
import { useGoBack } from "@/hooks/use-go-back";
import type { Lecture } from "@/lib/catalogue/course";

import { ChoosePlanSheet } from "./choose-plan-sheet";
import { LectureSelector } from "./lecture-selector";
import { SelectionFooter } from "./selection-footer";

export function CourseSelectionScreen({
  courseId,
}: Readonly<{ courseId: string }>): ReactNode {
  const { t } = useTranslation("plans");
  const format = useFormat();
  const goBack = useGoBack();
  const course = useCourse(courseId).data;
  const [selection, setSelection] = useState<Lecture[]>([]);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <PageScreen
      title={t("add.toPlan")}
      scroll={false}
      footer={
        <SelectionFooter
          selectedCount={selection.length}
          onPress={() => setIsChoosing(true)}
        />
      }
    >
      <LectureSelector
        courseId={courseId}
        selection={selection}
        onChange={setSelection}
      />
      <ChoosePlanSheet
        lectures={selection}
        suggestedName={course ? format.localize(course, "title") : ""}
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        onAdded={goBack}
      />
    </PageScreen>
  );
}
