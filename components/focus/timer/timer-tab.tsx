import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useAlertPermissions } from "@/hooks/focus/use-alert-permissions";
import { useTimer } from "@/hooks/focus/use-timer";
import { useAccount } from "@/hooks/use-account";
import { TRIAL_FOCUS_MIN } from "@/lib/focus/settings";

import { PermissionNotice } from "../permission-notice";
import { CoursePicker } from "./course-picker";
import { SettingsSummary } from "./settings-summary";
import { TimerControls } from "./timer-controls";
import { TimerDial } from "./timer-dial";

export function TimerTab(): ReactNode {
  const { t } = useTranslation("focus");
  const { timer } = useAccount().focus;
  const { run } = useTimer();
  const { requestNotifications } = useAlertPermissions();

  function startFocus(durationMin?: number): void {
    timer.startFocus(durationMin);
    void requestNotifications();
  }

  return (
    <>
      <View className="items-center gap-4">
        <CoursePicker />
        <TimerDial />
        <TimerControls onStart={() => startFocus()} />
      </View>
      <SettingsSummary />
      {/* Below the controls, which must not move when a start makes it appear. */}
      <PermissionNotice hasAlerts={run !== null} />
      {run === null && (
        <Button
          variant="plain"
          size="small"
          tone="focus"
          label={t("timer.trial")}
          onPress={() => startFocus(TRIAL_FOCUS_MIN)}
          className="-mb-4 -mt-3"
        />
      )}
    </>
  );
}
