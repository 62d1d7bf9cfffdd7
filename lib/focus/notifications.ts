import { splitTimeOfDay } from "@/lib/calendar/time-of-day";
import { toDateWeekday } from "@/lib/calendar/weekday";
import type {
  NotificationChannel,
  ScheduledNotification,
} from "@/lib/device/local-notifications";
import type { Localization } from "@/lib/i18n/localization";

import { MAX_REMINDER_COUNT, type Reminder, sortReminders } from "./reminder";
import { TIMER_ROUTE } from "./routes";
import type { PhaseEnd } from "./timer";

export const TIMER_ID_PREFIX = "focus.timer.";
export const REMINDER_ID_PREFIX = "focus.reminder.";

export function getTimerChannel({ t }: Localization): NotificationChannel {
  return { id: "timer", name: t("focus:notifications.timerChannel") };
}

export function buildTimerNotifications(
  phaseEnds: PhaseEnd[],
  localization: Localization,
  nowMs: number,
): ScheduledNotification[] {
  const { t, format } = localization;
  return phaseEnds
    .filter(({ timeMs }) => timeMs > nowMs)
    .map(({ phase, timeMs, nextRun }) => ({
      id: TIMER_ID_PREFIX + phase,
      title: t(`focus:notifications.${phase}Ended`),
      body: nextRun
        ? t("focus:notifications.breakStarted", {
            duration: format.duration(nextRun.durationMs / 1000),
          })
        : t("focus:notifications.startNextFocus"),
      link: TIMER_ROUTE,
      channel: getTimerChannel(localization),
      trigger: { type: "date", timeMs },
    }));
}

export function buildReminderNotifications(
  reminders: Reminder[],
  { t }: Localization,
): ScheduledNotification[] {
  const content = {
    title: t("focus:notifications.reminderTitle"),
    body: t("focus:notifications.reminderBody"),
    link: TIMER_ROUTE,
    channel: {
      id: "reminders",
      name: t("focus:notifications.reminderChannel"),
    },
  };
  return (
    sortReminders(reminders.filter(({ enabled }) => enabled))
      // Two devices can each add reminders up to the limit while offline.
      .slice(0, MAX_REMINDER_COUNT)
      .flatMap(({ timeOfDay, weekdays }) =>
        weekdays.map((weekday) => ({
          ...content,
          // Reminders that coincide share an id, and so alert once.
          id: `${REMINDER_ID_PREFIX}${weekday}.${timeOfDay}`,
          trigger: {
            type: "weekly",
            weekday: toDateWeekday(weekday),
            ...splitTimeOfDay(timeOfDay),
          },
        })),
      )
  );
}
