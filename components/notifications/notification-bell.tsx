import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useBadgeLabel } from "@/hooks/notifications/use-badge-label";
import { useUnreadCount } from "@/hooks/notifications/use-notifications";

export function NotificationBell(): ReactNode {
  const { t } = useTranslation("notifications");
  const badge = useBadgeLabel(useUnreadCount());

  return (
    <Pressable
      aria-label={badge ? t("bellUnread", { badge }) : t("title")}
      onPress={() => router.push("/notifications")}
      className="size-11 items-center justify-center"
    >
      <Icon name="notifications-outline" size={26} />
      {badge ? (
        <View className="absolute -end-1 -top-0.5 min-w-[22px] items-center rounded-full border-2 border-background bg-danger-solid px-1">
          <Text
            variant="micro"
            weight="semibold"
            tone="on-color"
            allowFontScaling={false}
          >
            {badge}
          </Text>
        </View>
      ) : null}
    </Pressable>
  );
}
