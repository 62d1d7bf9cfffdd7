import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useAlertPermissions } from "@/hooks/focus/use-alert-permissions";

interface PermissionNoticeProps {
  /** Whether an alert is waiting. Until then, only a denial is worth a banner. */
  hasAlerts: boolean;
}

export function PermissionNotice({
  hasAlerts,
}: Readonly<PermissionNoticeProps>): ReactNode {
  const { t } = useTranslation(["focus", "common"]);
  const {
    permission,
    hasExactAlarms,
    requestNotifications,
    requestExactAlarms,
  } = useAlertPermissions();

  if (permission === "denied" || (hasAlerts && permission === "undetermined")) {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        title={t("permission.title")}
        message={t("permission.message")}
        action={
          permission === "denied"
            ? { label: t("common:actions.openSettings"), onPress: openSettings }
            : { label: t("permission.allow"), onPress: requestNotifications }
        }
      />
    );
  }
  if (!hasAlerts || hasExactAlarms !== false) return null;
  return (
    <Notice
      icon="alarm"
      title={t("permission.exactTitle")}
      message={t("permission.exactMessage")}
      action={{
        label: t("permission.exactAllow"),
        onPress: requestExactAlarms,
      }}
    />
  );
}
