import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { SOLID_BACKGROUNDS } from "@/components/ui/tone-classes";
import { useTimer } from "@/hooks/focus/use-timer";
import { useAccount } from "@/hooks/use-account";
import { useHaptics } from "@/hooks/use-haptics";
import type { PhaseRun } from "@/lib/focus/timer";

import { PHASE_TONES } from "../phase-tone";

function getMainAction(run: PhaseRun | null): "start" | "pause" | "resume" {
  if (!run) return "start";
  return run.resumedAtMs === null ? "resume" : "pause";
}

export function TimerControls({
  onStart,
}: Readonly<{ onStart: () => void }>): ReactNode {
  const { t } = useTranslation("focus");
  const haptics = useHaptics();
  const { dispatch } = useAccount().focus.timer;
  const { run, cycleCount } = useTimer();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const phase = run?.phase ?? "focus";
  const mainAction = getMainAction(run);

  function endPhase(type: "skip" | "stop"): void {
    haptics.playSelection();
    dispatch({ type });
  }

  return (
    <View>
      <View className="flex-row items-center gap-7">
        <IconButton
          variant="filled"
          icon="stop"
          size={22}
          label={t("timer.stop")}
          disabled={!run && cycleCount === 0}
          onPress={() =>
            run?.phase === "focus"
              ? setIsConfirmingStop(true)
              : endPhase("stop")
          }
          className="size-14"
        />
        <Pressable
          haptic
          aria-label={t(`timer.${mainAction}`)}
          onPress={() =>
            mainAction === "start" ? onStart() : dispatch({ type: mainAction })
          }
          className={joinClasses(
            "size-[76px] items-center justify-center rounded-full",
            SOLID_BACKGROUNDS[PHASE_TONES[phase]],
          )}
        >
          <Icon
            name={mainAction === "pause" ? "pause" : "play"}
            size={32}
            tone="on-color"
          />
        </Pressable>
        <IconButton
          variant="filled"
          icon="play-skip-forward"
          size={22}
          label={t(phase === "focus" ? "timer.skipFocus" : "timer.skipBreak")}
          disabled={!run}
          onPress={() => endPhase("skip")}
          className="size-14"
        />
      </View>
      <ConfirmSheet
        destructive
        visible={isConfirmingStop}
        title={t("timer.stopTitle")}
        message={t("timer.stopMessage")}
        confirmLabel={t("timer.stopConfirm")}
        cancelLabel={t("timer.stopCancel")}
        onConfirm={() => endPhase("stop")}
        onClose={() => setIsConfirmingStop(false)}
      />
    </View>
  );
}
