import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chips";
import { HorizontalScroll } from "@/components/ui/horizontal-scroll";
import type { Language } from "@/constants/preferences";
import type { CourseRefinement } from "@/hooks/use-browse";

interface CourseFiltersProps {
  value: CourseRefinement;
  onChange: (value: CourseRefinement) => void;
}

const COURSE_LANGUAGES: Language[] = ["ar", "en"];

/** "Free" combines with either language. An unset filter is undefined, so that equal filters share a query key. */
export function CourseFilters({
  value,
  onChange,
}: Readonly<CourseFiltersProps>): ReactNode {
  const { t } = useTranslation(["catalogue", "common"]);

  return (
    <HorizontalScroll className="gap-2">
      <Chip
        label={t("filters.all")}
        selected={!value.free && !value.language}
        onPress={() => onChange({})}
      />
      <Chip
        label={t("free")}
        selected={value.free === true}
        onPress={() =>
          onChange({ ...value, free: value.free ? undefined : true })
        }
      />
      {COURSE_LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={t(`common:languages.${language}`)}
          selected={value.language === language}
          onPress={() =>
            onChange({
              ...value,
              language: value.language === language ? undefined : language,
            })
          }
        />
      ))}
    </HorizontalScroll>
  );
}
