import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionCard } from "@/components/ui/action-card";
import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { useFocusHistory } from "@/hooks/focus/use-history";
import {
  usePomodoroSettings,
  useRemainingSec,
  useTimer,
} from "@/hooks/focus/use-timer";
import { useFormat } from "@/hooks/use-format";
import { useToday } from "@/hooks/use-today";
import { STATS_ROUTE, TIMER_ROUTE } from "@/lib/focus/routes";
import { computeStreak, computeTotal } from "@/lib/focus/statistics";
import type { PhaseRun } from "@/lib/focus/timer";

import { PHASE_TONES } from "./phase-tone";

interface RunCardProps {
  run: PhaseRun;
  todaySec: number;
}

function RunCard({ run, todaySec }: Readonly<RunCardProps>): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const remainingSec = useRemainingSec();
  const tone = PHASE_TONES[run.phase];
  const isPaused = run.resumedAtMs === null;

  return (
    <ActionCard
      title={t("home.remaining", { time: format.clock(remainingSec) })}
      subtitle={format.details([
        t(`phases.${run.phase}`),
        isPaused && t("timer.paused"),
        todaySec > 0 &&
          t("home.today", { duration: format.duration(todaySec) }),
      ])}
      leading={
        <ProgressRing
          value={(remainingSec * 1000) / run.durationMs}
          label={t("timer.remaining")}
          tone={tone}
        >
          <Icon name={isPaused ? "pause" : "hourglass"} size={16} tone={tone} />
        </ProgressRing>
      }
      onPress={() => router.navigate(TIMER_ROUTE)}
    />
  );
}

/** The running timer, or today's total, or an invitation to start. */
export function FocusHomeCard(): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const { run } = useTimer();
  const { focusMin, cyclesBeforeLong } = usePomodoroSettings();
  const history = useFocusHistory();
  const today = useToday();
  const { durationSec, sessions } = computeTotal(history, today, today);
  const streak = computeStreak(history, today);
  const streakText = streak > 0 && t("home.streak", { count: streak });

  if (run) return <RunCard run={run} todaySec={durationSec} />;
  if (sessions.length === 0) {
    return (
      <ActionCard
        icon="timer"
        color="red"
        title={t("home.start")}
        subtitle={format.details([t("home.noFocus"), streakText])}
        onPress={() => router.navigate(TIMER_ROUTE)}
      />
    );
  }
  return (
    <ActionCard
      title={t("home.total", { duration: format.duration(durationSec) })}
      subtitle={format.details([
        t("sessionCount", { count: sessions.length }),
        streakText,
      ])}
      leading={
        <ProgressRing
          value={durationSec / (focusMin * 60 * cyclesBeforeLong)}
          label={t("home.cycleProgress")}
          tone="focus"
        >
          <Icon name="timer" size={18} tone="focus" />
        </ProgressRing>
      }
      onPress={() => router.navigate(STATS_ROUTE)}
    />
  );
}
