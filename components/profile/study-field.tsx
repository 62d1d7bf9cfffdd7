import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { OptionSheet } from "@/components/ui/option-sheet";
import { SearchField } from "@/components/ui/search-field";
import { SelectField } from "@/components/ui/select-field";
import type { SelectionProps } from "@/components/ui/selection";
import { Text } from "@/components/ui/text";
import { normalizeSearchText } from "@/lib/i18n/search-text";

interface StudyFieldProps extends SelectionProps<string | null> {
  label: string;
  placeholder: string;
  disabled?: boolean;
}

const MIN_OPTIONS_FOR_SEARCH = 8;
// The sheet is not virtualised; the search reaches the remaining options.
const MAX_VISIBLE_OPTIONS = 50;

export function StudyField({
  label,
  placeholder,
  options,
  value,
  onChange,
  disabled,
}: Readonly<StudyFieldProps>): ReactNode {
  const { t } = useTranslation("profile");
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState("");
  const normalizedQuery = normalizeSearchText(query);
  const matches = options.filter((option) =>
    normalizeSearchText(option.label).includes(normalizedQuery),
  );

  function openSheet(): void {
    Keyboard.dismiss();
    setQuery("");
    setIsOpen(true);
  }

  return (
    <>
      <SelectField
        label={label}
        placeholder={placeholder}
        value={options.find((option) => option.value === value)?.label}
        disabled={disabled}
        onPress={openSheet}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={placeholder}
        options={[
          ...matches.slice(0, MAX_VISIBLE_OPTIONS),
          { value: null, label: t("study.none") },
        ]}
        value={value}
        onChange={onChange}
      >
        {options.length >= MIN_OPTIONS_FOR_SEARCH && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t("study.search")}
          />
        )}
        {matches.length === 0 && (
          <Text tone="muted">{t("study.noMatches")}</Text>
        )}
        {matches.length > MAX_VISIBLE_OPTIONS && (
          <Text tone="muted">{t("study.moreMatches")}</Text>
        )}
      </OptionSheet>
    </>
  );
}
