import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui/row";

export function NotificationSettingsRow(): ReactNode {
  const { t } = useTranslation("notifications");

  return (
    <Row
      icon="notifications"
      color="red"
      label={t("title")}
      onPress={() => router.push("/notifications/settings")}
    />
  );
}
