import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BottomSheet, type SheetProps } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useSaveReminder } from "@/hooks/focus/use-save-reminder";
import { useAccount } from "@/hooks/use-account";
import { useDeferredAction } from "@/hooks/use-deferred-action";
import { useFormat } from "@/hooks/use-format";
import { useHaptics } from "@/hooks/use-haptics";
import { ISO_WEEKDAYS } from "@/lib/calendar/weekday";
import {
  DEFAULT_TIME_OF_DAY,
  parseTimeOfDay,
  type Reminder,
} from "@/lib/focus/reminder";

import {
  type ReminderValues,
  TimeField,
  WeekdaysField,
} from "./reminder-fields";

interface ReminderSheetProps extends Pick<SheetProps, "visible" | "onClose"> {
  /** Absent for a new reminder. */
  reminder?: Reminder;
}

/** A dismissed sheet keeps its draft until it is saved or opened for another reminder. */
export function ReminderSheet({
  visible,
  reminder,
  onClose,
}: Readonly<ReminderSheetProps>): ReactNode {
  const { t } = useTranslation(["focus", "common"]);
  const format = useFormat();
  const haptics = useHaptics();
  const { reminders } = useAccount().focus;
  const saveReminder = useSaveReminder();
  const deferred = useDeferredAction();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, handleSubmit, reset } = useForm<ReminderValues>({
    values: {
      id: reminder?.id,
      time: format.digits(reminder?.timeOfDay ?? DEFAULT_TIME_OF_DAY),
      weekdays: reminder?.weekdays ?? ISO_WEEKDAYS,
    },
  });

  const submit = handleSubmit(({ id, time, weekdays }) => {
    const timeOfDay = parseTimeOfDay(time);
    if (timeOfDay === null) return;
    saveReminder({ id, timeOfDay, weekdays, enabled: true });
    deferred.defer(() => reset());
    onClose();
  }, haptics.playError);

  function requestDeletion(): void {
    deferred.defer(() => setIsConfirmingDeletion(true));
    onClose();
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        title={t(reminder ? "reminders.editTitle" : "reminders.newTitle")}
        onClose={onClose}
        onDismissed={deferred.run}
        footer={
          <>
            <Button label={t("common:actions.save")} onPress={() => submit()} />
            {reminder && (
              <Button
                variant="plain"
                tone="danger"
                label={t("reminders.delete")}
                onPress={requestDeletion}
              />
            )}
          </>
        }
      >
        <TimeField control={control} />
        <WeekdaysField control={control} />
      </BottomSheet>
      <ConfirmSheet
        destructive
        visible={isConfirmingDeletion}
        title={t("reminders.deleteTitle")}
        message={t("reminders.deleteMessage")}
        confirmLabel={t("common:actions.delete")}
        onConfirm={() => reminder && reminders.remove(reminder.id)}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
