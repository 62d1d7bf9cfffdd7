import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, FilterChips } from "@/components/ui/chips";
import { HorizontalScroll } from "@/components/ui/horizontal-scroll";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SESSION_LANGUAGES, SPECIALTIES } from "@/lib/therapy/options";
import type { TherapistFilter } from "@/lib/therapy/types";

interface TherapistFiltersProps {
  value: TherapistFilter;
  onChange: (value: TherapistFilter) => void;
}

export function TherapistFilters({
  value,
  onChange,
}: Readonly<TherapistFiltersProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const [isChoosingSpecialty, setIsChoosingSpecialty] = useState(false);

  return (
    <>
      <HorizontalScroll className="gap-2">
        <Chip
          icon="options-outline"
          label={t(
            value.specialty
              ? `specialties.${value.specialty}`
              : "therapists.specialty",
          )}
          selected={value.specialty !== undefined}
          onPress={() => setIsChoosingSpecialty(true)}
        />
        <FilterChips
          options={SESSION_LANGUAGES.map((language) => ({
            value: language,
            label: t(`languages.${language}`),
          }))}
          value={value.language}
          onChange={(language) => onChange({ ...value, language })}
        />
      </HorizontalScroll>
      <OptionSheet
        visible={isChoosingSpecialty}
        onClose={() => setIsChoosingSpecialty(false)}
        title={t("therapists.specialtyQuestion")}
        options={[
          { value: undefined, label: t("therapists.anySpecialty") },
          ...SPECIALTIES.map((specialty) => ({
            value: specialty,
            label: t(`specialties.${specialty}`),
          })),
        ]}
        value={value.specialty}
        onChange={(specialty) => onChange({ ...value, specialty })}
      />
    </>
  );
}
