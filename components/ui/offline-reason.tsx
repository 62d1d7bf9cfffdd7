import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOffline } from "@/hooks/use-is-offline";

import { Text } from "./text";

/** Says, while offline, why the actions beside it are disabled. */
export function OfflineReason({
  message,
}: Readonly<{ message?: string }>): ReactNode {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Text variant="caption" tone="muted" align="center">
      {message ?? t("offline.actionDisabled")}
    </Text>
  );
}
