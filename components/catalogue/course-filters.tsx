import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip, FilterChips } from "@/components/ui/chips";
import { HorizontalScroll } from "@/components/ui/horizontal-scroll";
import { LANGUAGES } from "@/constants/preferences";
import type { CourseRefinement } from "@/hooks/use-browse";

interface CourseFiltersProps {
  value: CourseRefinement;
  onChange: (value: CourseRefinement) => void;
}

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
      <FilterChips
        options={LANGUAGES.map((language) => ({
          value: language,
          label: t(`common:languages.${language}`),
        }))}
        value={value.language}
        onChange={(language) => onChange({ ...value, language })}
      />
    </HorizontalScroll>
  );
}
