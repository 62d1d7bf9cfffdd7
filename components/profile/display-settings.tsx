import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/row-group";
import { SelectRow } from "@/components/ui/select-row";
import { LANGUAGES } from "@/constants/preferences";
import { useFormat } from "@/hooks/use-format";
import { usePreferences } from "@/hooks/use-preferences";
import { useServices } from "@/hooks/use-services";
import { formatDigits } from "@/lib/format/numbers";

const DIGIT_STYLES = ["arabic", "western"] as const;
const APPEARANCES = [
  { value: "system", icon: "phone-portrait-outline" },
  { value: "light", icon: "sunny-outline" },
  { value: "dark", icon: "moon-outline" },
] as const;

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation(["profile", "common"]);
  const { language } = useFormat();
  const { digits, appearance } = usePreferences();
  const { preferences } = useServices();

  return (
    <RowGroup title={t("groups.display")}>
      <SelectRow
        icon="language"
        color="blue"
        label={t("language")}
        options={LANGUAGES.map((value) => ({
          value,
          label: t(`common:languages.${value}`),
        }))}
        value={language}
        onChange={(value) => preferences.setState({ language: value })}
      />
      {language === "ar" && (
        <SelectRow
          icon="keypad"
          color="teal"
          label={t("digits")}
          options={DIGIT_STYLES.map((value) => ({
            value,
            label: formatDigits("123", { language, digits: value }),
          }))}
          value={digits}
          onChange={(value) => preferences.setState({ digits: value })}
        />
      )}
      <SelectRow
        icon="contrast"
        color="indigo"
        label={t("appearance.label")}
        options={APPEARANCES.map((option) => ({
          ...option,
          label: t(`appearance.${option.value}`),
        }))}
        value={appearance}
        onChange={(value) => preferences.setState({ appearance: value })}
      />
    </RowGroup>
  );
}
