import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconLine } from "@/components/therapy/icon-line";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { WeekdayPicker } from "@/components/ui/weekday-picker";
import { useScheduleActions } from "@/hooks/therapy/use-schedule";
import { useTimeZoneLabel } from "@/hooks/therapy/use-time-zone-label";
import { useErrorMessage } from "@/hooks/use-error-message";
import { useFormat } from "@/hooks/use-format";
import type { IsoWeekday } from "@/lib/calendar/weekday";

import { StartTimeField } from "./start-time-field";

interface AddRuleSheetProps {
  timeZone: string;
  durationMin: number;
  visible: boolean;
  onClose: () => void;
}

/** The days stay selected after a save, because a therapist usually adds several times to them. */
export function AddRuleSheet({
  timeZone,
  durationMin,
  ...sheetProps
}: Readonly<AddRuleSheetProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const timeZoneLabel = useTimeZoneLabel(timeZone);
  const getErrorMessage = useErrorMessage();
  const { addRules } = useScheduleActions();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { weekdays: [] as IsoWeekday[], localTime: "10:00" },
  });
  const weekdays = useController({
    control,
    name: "weekdays",
    rules: { required: t("rules.daysRequired") },
  });
  const localTime = useController({ control, name: "localTime" });
  const requestError = localTime.fieldState.error?.message;

  const submit = handleSubmit((values) =>
    addRules({ ...values, timeZone }).then(sheetProps.onClose, (error) =>
      setError("localTime", { message: getErrorMessage(error) }),
    ),
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={t("rules.add")}
      footer={
        <>
          {requestError ? (
            <View className="pb-2">
              <FieldError message={requestError} />
            </View>
          ) : null}
          <Button
            tone="therapy"
            label={t("rules.submit")}
            onPress={() => submit()}
          />
        </>
      }
    >
      <WeekdayPicker
        tone="therapy"
        label={t("rules.days")}
        value={weekdays.field.value}
        onChange={weekdays.field.onChange}
        error={weekdays.fieldState.error?.message}
      />
      <StartTimeField
        value={localTime.field.value}
        onChange={localTime.field.onChange}
      />
      <IconLine
        icon="globe-outline"
        text={t("rules.sheetNote", {
          duration: format.duration(durationMin * 60),
          timeZoneLabel,
        })}
      />
    </BottomSheet>
  );
}
