import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { PermissionSheet } from "@/components/ui/permission-sheet";
import { useLocalization } from "@/hooks/use-localization";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { getUpdatesChannel } from "@/lib/notifications/channel";

interface NotificationOfferProps {
  /** For a screen about something else, which stops offering once the user has refused. */
  message?: string;
  className?: string;
}

export function NotificationOffer({
  message,
  className,
}: Readonly<NotificationOfferProps>): ReactNode {
  const { t } = useTranslation("notifications");
  const channel = getUpdatesChannel(useLocalization());
  const { permission, requestPermission } = useNotificationPermission();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const canPrompt = permission === "undetermined";
  const isOffered = canPrompt || (permission === "denied" && !message);

  return (
    <>
      {isOffered && (
        <View className={className}>
          <Notice
            icon={message ? "notifications" : "notifications-off"}
            tone={message ? "accent" : "warning"}
            message={message ?? t("permission.offer")}
            action={{
              label: t("permission.title"),
              onPress: () => setIsSheetVisible(true),
            }}
          />
        </View>
      )}
      <PermissionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="notifications"
        title={t("permission.title")}
        message={t(
          canPrompt ? "permission.message" : "permission.deniedMessage",
        )}
        confirmLabel={canPrompt ? t("permission.allow") : undefined}
        onConfirm={canPrompt ? () => requestPermission(channel) : undefined}
      />
    </>
  );
}
