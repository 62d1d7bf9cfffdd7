import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { SummaryCard } from "@/components/ui/summary-card";
import { Text } from "@/components/ui/text";
import { GRADIENTS } from "@/constants/theme";
import { useFocusHistory } from "@/hooks/focus/use-history";
import { useFormat } from "@/hooks/use-format";
import { useToday } from "@/hooks/use-today";
import { isHistoryEmpty } from "@/lib/focus/history";
import { TIMER_ROUTE } from "@/lib/focus/routes";
import {
  computeBars,
  computeStreak,
  computeTotal,
} from "@/lib/focus/statistics";

import { ChartCard, type ChartSelection } from "./chart-card";
import { CourseTotals } from "./course-totals";
import { LatestSessions } from "./latest-sessions";

export function StatsTab(): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const history = useFocusHistory();
  const today = useToday();
  const [selection, setSelection] = useState<ChartSelection>({
    period: "daily",
    barDate: null,
  });

  if (isHistoryEmpty(history)) {
    return (
      <EmptyState
        icon="bar-chart"
        gradient={GRADIENTS.pink}
        sideIcons={["timer", "flame"]}
        title={t("stats.emptyTitle")}
        message={t("stats.emptyMessage")}
        action={{
          label: t("stats.emptyAction"),
          onPress: () => router.navigate(TIMER_ROUTE),
        }}
      />
    );
  }

  const todayTotal = computeTotal(history, today, today);
  const bars = computeBars(
    history,
    selection.period,
    today,
    format.firstWeekday,
  );
  const shownTotal =
    bars.find(({ firstDate }) => firstDate === selection.barDate) ??
    computeTotal(history, bars[0].firstDate, today);

  return (
    <>
      <View className="gap-3">
        <View className="flex-row gap-3">
          <View className="flex-1 flex-row">
            <SummaryCard
              icon="flame"
              tone="warning"
              value={t("dayCount", { count: computeStreak(history, today) })}
              label={t("stats.streak")}
            />
          </View>
          {/* On a narrow phone, an equal share would wrap the duration. */}
          <View className="min-w-36 flex-1 flex-row">
            <SummaryCard
              icon="timer"
              tone="focus"
              value={format.duration(todayTotal.durationSec)}
              label={format.details([
                t("stats.today"),
                t("sessionCount", { count: todayTotal.sessions.length }),
              ])}
            />
          </View>
        </View>
        <ChartCard
          bars={bars}
          totalSec={shownTotal.durationSec}
          selection={selection}
          onChange={setSelection}
        />
      </View>
      {shownTotal.sessions.length > 0 ? (
        <>
          <CourseTotals sessions={shownTotal.sessions} />
          <LatestSessions sessions={shownTotal.sessions} />
        </>
      ) : (
        <Text tone="muted" align="center" className="py-4">
          {t("stats.noSessions")}
        </Text>
      )}
    </>
  );
}
