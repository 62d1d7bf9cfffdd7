import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Pressable } from "@/components/ui/pressable";
import { Switch } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import { useSaveReminder } from "@/hooks/focus/use-save-reminder";
import { useFormat } from "@/hooks/use-format";
import { convertTimeOfDayToDate } from "@/lib/calendar/time-of-day";
import { formatWeekdays, isEveryDay } from "@/lib/calendar/weekday";
import type { Reminder } from "@/lib/focus/reminder";

interface ReminderCardProps {
  reminder: Reminder;
  onEdit: () => void;
}

export function ReminderCard({
  reminder,
  onEdit,
}: Readonly<ReminderCardProps>): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const saveReminder = useSaveReminder();
  const time = format.time(convertTimeOfDayToDate(reminder.timeOfDay));
  const days = isEveryDay(reminder.weekdays)
    ? t("reminders.everyDay")
    : formatWeekdays(reminder.weekdays, format);
  const summary = format.list([time, days]);

  return (
    <Card padded={false} className="flex-row">
      <Pressable
        aria-label={t("reminders.edit", { summary })}
        onPress={() => onEdit()}
        className="flex-1 py-3 ps-4"
      >
        <Text
          variant="heading"
          tone={reminder.enabled ? "foreground" : "muted"}
        >
          {time}
        </Text>
        <Text variant="caption" tone="muted">
          {days}
        </Text>
      </Pressable>
      <Switch
        label={summary}
        value={reminder.enabled}
        onValueChange={(enabled) => saveReminder({ ...reminder, enabled })}
        className="justify-center px-4"
      />
    </Card>
  );
}
