import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { IconTile } from "@/components/ui/icon-tile";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { LANGUAGE_DIRECTIONS } from "@/constants/preferences";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { useMe } from "@/hooks/use-me";
import type { ServerNotification } from "@/lib/notifications/notification";
import { reportUnexpectedError } from "@/services/background-errors";

import { getKindStyle } from "./kind-styles";

export function NotificationRow({
  notification: { id, kind, title, body, link, isRead, createdAt },
}: Readonly<{ notification: ServerNotification }>): ReactNode {
  const { t } = useTranslation("notifications");
  const { adapters, clock, notifications } = useAccount();
  const { locale } = useMe();
  const format = useFormat();

  function openLink(): void {
    router.push(link);
    if (isRead) return;
    notifications
      .markRead({ id })
      .catch((error) => reportUnexpectedError(adapters.errorReporter, error));
  }

  return (
    <Pressable
      onPress={openLink}
      className={joinClasses(
        "flex-row gap-3 rounded-2xl p-3.5",
        isRead ? "bg-fill" : "bg-accent-soft",
      )}
    >
      <IconTile {...getKindStyle(kind)} size={40} />
      <View className="flex-1 gap-0.5">
        <Text
          weight={isRead ? "medium" : "semibold"}
          // A title can begin with a name in the other script.
          direction={LANGUAGE_DIRECTIONS[locale]}
        >
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {body}
        </Text>
        <Text variant="micro" weight="regular" tone="muted">
          {format.relative(createdAt, clock.getTimeMs())}
        </Text>
      </View>
      {!isRead && (
        <View
          accessible
          role="img"
          aria-label={t("unread")}
          className="mt-1.5 size-2.5 rounded-full bg-accent"
        />
      )}
    </Pressable>
  );
}
