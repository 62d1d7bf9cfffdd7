import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Text } from "@/components/ui/text";
import { GRADIENTS } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { useRecords } from "@/hooks/use-records";
import {
  MAX_REMINDER_COUNT,
  type Reminder,
  sortReminders,
} from "@/lib/focus/reminder";

import { PermissionNotice } from "../permission-notice";
import { ReminderCard } from "./reminder-card";
import { ReminderSheet } from "./reminder-sheet";

export function RemindersTab(): ReactNode {
  const { t } = useTranslation("focus");
  const reminders = sortReminders(useRecords(useAccount().focus.reminders));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedReminder, setEditedReminder] = useState<Reminder>();
  const isAtLimit = reminders.length >= MAX_REMINDER_COUNT;
  const addAction = { label: t("reminders.add"), onPress: () => openSheet() };

  function openSheet(reminder?: Reminder): void {
    setEditedReminder(reminder);
    setIsSheetOpen(true);
  }

  return (
    <>
      <PermissionNotice hasAlerts={reminders.some(({ enabled }) => enabled)} />
      {reminders.length === 0 ? (
        <EmptyState
          icon="alarm"
          gradient={GRADIENTS.purple}
          sideIcons={["calendar", "book"]}
          title={t("reminders.emptyTitle")}
          message={t("reminders.emptyMessage")}
          action={addAction}
        />
      ) : (
        <View className="gap-3">
          {reminders.map((reminder) => (
            <ReminderCard
              key={reminder.id}
              reminder={reminder}
              onEdit={() => openSheet(reminder)}
            />
          ))}
          <Button
            {...addAction}
            variant="tinted"
            icon="add"
            disabled={isAtLimit}
          />
          {isAtLimit && (
            <Text variant="caption" tone="muted" align="center">
              {t("reminders.limit", { max: MAX_REMINDER_COUNT })}
            </Text>
          )}
        </View>
      )}
      <ReminderSheet
        visible={isSheetOpen}
        reminder={editedReminder}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
