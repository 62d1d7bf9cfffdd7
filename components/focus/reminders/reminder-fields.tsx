import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/chips";
import { FieldError } from "@/components/ui/field-error";
import { Text } from "@/components/ui/text";
import { WeekdayPicker } from "@/components/ui/weekday-picker";
import { useFormat } from "@/hooks/use-format";
import { convertTimeOfDayToDate } from "@/lib/calendar/time-of-day";
import type { IsoWeekday } from "@/lib/calendar/weekday";
import { parseTimeOfDay, stepTimeOfDay } from "@/lib/focus/reminder";

import { Stepper } from "../stepper";

export interface ReminderValues {
  id?: string;
  /** As typed. */
  time: string;
  weekdays: IsoWeekday[];
}

interface FieldProps {
  control: Control<ReminderValues>;
}

const SUGGESTED_TIMES = ["08:00", "16:00", "20:00"];
const EXAMPLE_TIME = "18:30";

export function TimeField({ control }: Readonly<FieldProps>): ReactNode {
  const { t } = useTranslation("focus");
  const format = useFormat();
  const {
    field: { value, onChange },
    fieldState: { invalid },
  } = useController({
    control,
    name: "time",
    rules: { validate: (text) => parseTimeOfDay(text) !== null },
  });
  const timeOfDay = parseTimeOfDay(value);
  const formatTime = (time: string): string =>
    format.time(convertTimeOfDayToDate(time));

  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" weight="semibold">
          {t("reminders.time")}
        </Text>
        {timeOfDay !== null && (
          <Text variant="caption" tone="muted">
            {formatTime(timeOfDay)}
          </Text>
        )}
      </View>
      <Stepper
        size="large"
        label={t("reminders.time")}
        decreaseLabel={t("reminders.earlier")}
        increaseLabel={t("reminders.later")}
        value={value}
        hasError={invalid}
        onChangeText={onChange}
        onStep={(direction) =>
          onChange(format.digits(stepTimeOfDay(value, direction)))
        }
      />
      {invalid && (
        <FieldError
          message={t("reminders.timeInvalid", {
            example: format.digits(EXAMPLE_TIME),
          })}
        />
      )}
      <View
        role="radiogroup"
        className="flex-row flex-wrap justify-center gap-x-2"
      >
        {SUGGESTED_TIMES.map((time) => (
          <Chip
            key={time}
            role="radio"
            label={formatTime(time)}
            selected={time === timeOfDay}
            onPress={() => onChange(format.digits(time))}
          />
        ))}
      </View>
    </View>
  );
}

export function WeekdaysField({ control }: Readonly<FieldProps>): ReactNode {
  const { t } = useTranslation("focus");
  const { field, fieldState } = useController({
    control,
    name: "weekdays",
    rules: { required: t("reminders.daysRequired") },
  });

  return (
    <WeekdayPicker
      label={t("reminders.days")}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
