import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { Skeleton } from "@/components/ui/skeleton";
import { useCatalogue } from "@/hooks/use-catalogue";
import { useFormat } from "@/hooks/use-format";
import type { Study } from "@/hooks/use-profile-form";

import { StudyField } from "./study-field";

interface StudyPickerProps {
  value: Study;
  onChange: (study: Study) => void;
}

/** The optional university and major. The rest of the form works if the catalogue does not load. */
export function StudyPicker({
  value,
  onChange,
}: Readonly<StudyPickerProps>): ReactNode {
  const { t } = useTranslation(["profile", "common"]);
  const format = useFormat();
  const { data: catalogue, isError, refetch } = useCatalogue();

  if (!catalogue) {
    return isError ? (
      <Notice
        tone="warning"
        message={t("study.unavailable")}
        action={{ label: t("common:actions.retry"), onPress: () => refetch() }}
      />
    ) : (
      <>
        <Skeleton className="mt-6 h-[54px] rounded-2xl" />
        <Skeleton className="mt-6 h-[54px] rounded-2xl" />
      </>
    );
  }

  const universityOptions = catalogue.universities.map((university) => ({
    value: university.id,
    label: format.localize(university, "name"),
  }));
  const majorOptions = catalogue.colleges
    .filter((college) => college.universityId === value.universityId)
    .flatMap((college) =>
      catalogue.majors
        .filter((major) => major.collegeId === college.id)
        .map((major) => ({
          value: major.id,
          label: format.localize(major, "name"),
          description: format.localize(college, "name"),
        })),
    );

  function changeUniversity(universityId: string | null): void {
    if (universityId !== value.universityId)
      onChange({ universityId, majorId: null });
  }

  return (
    <>
      <StudyField
        label={t("study.university")}
        placeholder={t("study.chooseUniversity")}
        options={universityOptions}
        value={value.universityId}
        onChange={changeUniversity}
      />
      <StudyField
        label={t("study.major")}
        placeholder={t(
          value.universityId
            ? "study.chooseMajor"
            : "study.chooseUniversityFirst",
        )}
        options={majorOptions}
        value={value.majorId}
        onChange={(majorId) => onChange({ ...value, majorId })}
        disabled={!value.universityId}
      />
    </>
  );
}
