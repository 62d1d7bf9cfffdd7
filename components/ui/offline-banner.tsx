import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsOffline } from "@/hooks/use-is-offline";

import { Icon } from "./icon";
import { Text } from "./text";

/** Renders nothing while the device is online. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="mx-4 my-1 flex-row items-center gap-2 rounded-xl bg-foreground px-3 py-2"
    >
      <Icon name="cloud-offline" size={17} tone="background" />
      <Text variant="caption" weight="bold" tone="background">
        {t("offline.title")}
      </Text>
      <Text variant="caption" tone="background" className="flex-1">
        {t("offline.banner")}
      </Text>
    </View>
  );
}
