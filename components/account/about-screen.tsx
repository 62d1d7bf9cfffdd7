import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GradientSurface } from "@/components/ui/gradient-surface";
import { Logo } from "@/components/ui/logo";
import { RowGroup } from "@/components/ui/row-group";
import { PageScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/use-me";

import { FactRow } from "./fact-row";

const STORED_DATA = [
  { key: "account", icon: "person", color: "blue" },
  { key: "learning", icon: "library", color: "green" },
  { key: "questions", icon: "chatbubbles", color: "purple" },
  { key: "therapy", icon: "heart", color: "teal" },
  { key: "payments", icon: "card", color: "orange" },
] as const;

const PROTECTIONS = [
  { key: "device", icon: "lock-closed", color: "indigo" },
  { key: "tracking", icon: "eye-off", color: "gray" },
  { key: "control", icon: "shield-checkmark", color: "pink" },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation(["account", "auth", "common"]);
  const { erasureDelayDays } = useMe();

  function renderTopic({
    key,
    ...tile
  }: (typeof STORED_DATA | typeof PROTECTIONS)[number]): ReactNode {
    return (
      <FactRow
        key={key}
        {...tile}
        title={t(`about.${key}.title`)}
        text={t(`about.${key}.text`, { days: erasureDelayDays })}
      />
    );
  }

  return (
    <PageScreen grouped title={t("about.title")}>
      <View className="items-center pb-2">
        <GradientSurface
          patternSize={36}
          className="mb-3 size-20 items-center justify-center rounded-3xl"
        >
          <Logo size={54} />
        </GradientSurface>
        <Text variant="heading">{t("common:appName")}</Text>
        <Text tone="muted" align="center">
          {t("auth:language.tagline")}
        </Text>
        <Text variant="caption" tone="muted">
          {t("about.version", { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <RowGroup title={t("about.storedData")}>
        {STORED_DATA.map(renderTopic)}
      </RowGroup>
      <RowGroup title={t("about.protections")}>
        {PROTECTIONS.map(renderTopic)}
      </RowGroup>
    </PageScreen>
  );
}
