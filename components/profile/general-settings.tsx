import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotificationSettingsRow } from "@/components/notifications/notification-settings-row";
import { Row } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { SelectRow } from "@/components/ui/select-row";
import { LANGUAGES } from "@/constants/preferences";
import { useFormat } from "@/hooks/use-format";
import { usePreferences } from "@/hooks/use-preferences";
import { useServices } from "@/hooks/use-services";
import { formatDigits } from "@/lib/format/numbers";

const DIGIT_STYLES = ["arabic", "western"] as const;

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation(["profile", "common"]);
  const router = useRouter();
  const { language } = useFormat();
  const { digits, appearance } = usePreferences();
  const { preferences } = useServices();

  return (
    <RowGroup title={t("groups.settings")}>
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
      <Row
        icon="contrast"
        color="indigo"
        label={t("appearance.label")}
        value={t(`appearance.${appearance}`)}
        onPress={() => router.push("/account/appearance")}
      />
      <NotificationSettingsRow />
    </RowGroup>
  );
}
