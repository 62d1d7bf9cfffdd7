import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FocusHomeCard } from "@/components/focus/focus-home-card";
import { UpcomingExams } from "@/components/plans/upcoming-exams";
import { TherapyHomeCards } from "@/components/therapy/therapy-home-cards";
import { Screen } from "@/components/ui/screen";
import { SectionHeader } from "@/components/ui/section-header";
import { useRefreshAccount } from "@/hooks/use-refresh-account";

import { ContinueWatching } from "./continue-watching";
import { HomeHeader } from "./home-header";
import { RefusedChangesNotice } from "./refused-changes-notice";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation("home");
  const refreshAccount = useRefreshAccount();

  return (
    <Screen onRefresh={refreshAccount}>
      <HomeHeader />
      <RefusedChangesNotice />
      <ContinueWatching />
      <UpcomingExams />
      <View className="gap-2.5">
        <SectionHeader title={t("today")} />
        <FocusHomeCard />
        <TherapyHomeCards />
      </View>
    </Screen>
  );
}
