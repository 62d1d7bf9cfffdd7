import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FocusHomeCard } from "@/components/focus/focus-home-card";
import { NotificationBell } from "@/components/notifications/notification-bell";
import { UpcomingExams } from "@/components/plans/upcoming-exams";
import { TherapyHomeCards } from "@/components/therapy/therapy-home-cards";
import { TabScreen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { useDeviceTimeMs } from "@/hooks/use-device-time";
import { useFormat } from "@/hooks/use-format";
import { useMe } from "@/hooks/use-me";
import { useRefreshAccount } from "@/hooks/use-refresh-account";
import { getDayPeriod, getGivenName } from "@/lib/home/greeting";

import { ContinueWatching } from "./continue-watching";
import { RefusedChangesNotice } from "./refused-changes-notice";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation("home");
  const format = useFormat();
  const refreshAccount = useRefreshAccount();
  const now = new Date(useDeviceTimeMs());
  const name = getGivenName(useMe().displayName ?? "");

  return (
    <TabScreen
      title={t(`greeting.${getDayPeriod(now.getHours())}`, { name })}
      subtitle={format.weekdayDate(now)}
      action={<NotificationBell />}
      onRefresh={refreshAccount}
    >
      <RefusedChangesNotice />
      <ContinueWatching />
      <UpcomingExams />
      <View className="gap-2.5">
        <SectionHeader title={t("today")} />
        <FocusHomeCard />
        <TherapyHomeCards />
      </View>
    </TabScreen>
  );
}
