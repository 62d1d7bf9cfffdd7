import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { PaginatedList } from "@/components/ui/paginated-list";
import { PageScreen } from "@/components/ui/screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { useErrorToast } from "@/components/ui/use-error-toast";
import {
  useNotifications,
  useUnreadCount,
} from "@/hooks/notifications/use-notifications";
import { useAccount } from "@/hooks/use-account";

import { NotificationOffer } from "./notification-offer";
import { NotificationRow } from "./notification-row";

function openSettings(): void {
  router.push("/notifications/settings");
}

export function NotificationListScreen(): ReactNode {
  const { t } = useTranslation("notifications");
  const { notifications } = useAccount();
  const showError = useErrorToast();
  const query = useNotifications();
  const hasUnread = useUnreadCount() > 0 && Boolean(query.data?.length);

  function markAllRead(): Promise<void> {
    return notifications.markRead({}).catch(showError);
  }

  return (
    <PageScreen
      title={t("title")}
      scroll={false}
      action={
        <IconButton
          icon="settings-outline"
          size={22}
          label={t("settings.title")}
          onPress={openSettings}
        />
      }
    >
      <PaginatedList
        query={query}
        gap={8}
        renderItem={(item) => <NotificationRow notification={item} />}
        header={
          <>
            <NotificationOffer className="mb-2" />
            {hasUnread && (
              <Button
                variant="plain"
                size="small"
                icon="checkmark-done"
                label={t("markAllRead")}
                onPress={markAllRead}
                className="-me-4 -mt-2 self-end"
              />
            )}
          </>
        }
        skeleton={<SkeletonList thumbnailClassName="size-10 rounded-xl" />}
        empty={
          <EmptyState
            icon="notifications"
            sideIcons={["chatbubble-ellipses", "calendar"]}
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("empty.action"), onPress: openSettings }}
          />
        }
      />
    </PageScreen>
  );
}
