import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/constants/theme";
import {
  usePomodoroSettings,
  useRemainingSec,
  useTimer,
} from "@/hooks/focus/use-timer";
import { useFormat } from "@/hooks/use-format";
import type { PhaseRun } from "@/lib/focus/timer";

import { PHASE_TONES } from "../phase-tone";
import { CycleDots } from "./cycle-dots";

interface CountdownProps {
  run: PhaseRun | null;
  idleDurationSec: number;
  tone: ColorToken;
  above: ReactNode;
  below: ReactNode;
}

const MIN_SIZE = 196;
const MAX_SIZE = 320;
const WINDOW_HEIGHT_FRACTION = 0.32;

/** The only part of the screen that renders every second. */
function Countdown({
  run,
  idleDurationSec,
  tone,
  above,
  below,
}: Readonly<CountdownProps>): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const runRemainingSec = useRemainingSec();
  const { height } = useWindowDimensions();
  const remainingSec = run ? runRemainingSec : idleDurationSec;
  const size = Math.round(
    Math.min(Math.max(height * WINDOW_HEIGHT_FRACTION, MIN_SIZE), MAX_SIZE),
  );

  return (
    <ProgressRing
      value={run ? (remainingSec * 1000) / run.durationMs : 1}
      label={t("timer.remaining")}
      size={size}
      strokeWidth={size / 20}
      tone={tone}
    >
      {above}
      <Text
        role="timer"
        variant="display"
        direction="ltr"
        align="center"
        tone={run?.resumedAtMs === null ? "muted" : "foreground"}
        style={{
          // A full hour adds two characters.
          fontSize: size / (remainingSec >= 3600 ? 5.6 : 4.5),
          fontVariant: ["tabular-nums"],
        }}
      >
        {format.clock(remainingSec)}
      </Text>
      {below}
    </ProgressRing>
  );
}

export function TimerDial(): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const { run, cycleCount } = useTimer();
  const { focusMin, cyclesBeforeLong } = usePomodoroSettings();
  const phase = run?.phase ?? "focus";
  const tone = PHASE_TONES[phase];

  return (
    <Countdown
      run={run}
      idleDurationSec={focusMin * 60}
      tone={tone}
      above={
        <Text
          aria-live="polite"
          weight="semibold"
          tone={tone}
          align="center"
          maxFontSizeMultiplier={1.2}
          className="max-w-[66%]"
        >
          {format.details([
            t(`phases.${phase}`),
            run?.resumedAtMs === null && t("timer.paused"),
          ])}
        </Text>
      }
      below={
        <View className="h-6">
          <CycleDots
            completedCount={cycleCount}
            cyclesBeforeLong={cyclesBeforeLong}
            isOnBreak={phase !== "focus"}
          />
        </View>
      }
    />
  );
}
