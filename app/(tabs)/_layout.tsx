import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PasskeyOffer } from "@/components/account/passkey-offer";
import { DownloadWakeLock } from "@/components/downloads/download-wake-lock";
import { TabBar } from "@/components/layout/tab-bar";
import { useInboxBadge } from "@/hooks/questions/use-inbox";
import { useMe } from "@/hooks/use-me";
import { useNotificationLinks } from "@/hooks/use-notification-links";

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation("common");
  const { role } = useMe();
  useNotificationLinks();
  const inboxBadge = useInboxBadge();

  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="index" options={{ title: t("tabs.home") }} />
        <Tabs.Screen name="browse" options={{ title: t("tabs.browse") }} />
        <Tabs.Screen name="learning" options={{ title: t("tabs.learning") }} />
        <Tabs.Screen name="focus" options={{ title: t("tabs.focus") }} />
        <Tabs.Protected guard={role === "staff"}>
          <Tabs.Screen
            name="inbox"
            options={{ title: t("tabs.inbox"), tabBarBadge: inboxBadge }}
          />
        </Tabs.Protected>
        <Tabs.Protected guard={role === "therapist"}>
          <Tabs.Screen
            name="schedule"
            options={{ title: t("tabs.schedule") }}
          />
        </Tabs.Protected>
        <Tabs.Screen name="profile" options={{ title: t("tabs.profile") }} />
      </Tabs>
      <PasskeyOffer />
      <DownloadWakeLock />
    </>
  );
}
