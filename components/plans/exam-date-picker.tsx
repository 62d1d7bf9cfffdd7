import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CalendarDay } from "@/components/ui/calendar-day";
import { MonthCalendar } from "@/components/ui/month-calendar";
import { useWeekRowStyle } from "@/hooks/use-week-row-style";
import { type LocalDate, shiftDate } from "@/lib/calendar/local-date";

interface ExamDatePickerProps {
  value: LocalDate | null;
  /** Only later days can be selected. */
  today: LocalDate;
  onChange: (value: LocalDate) => void;
}

const MAX_DAYS_AHEAD = 2 * 365;

export function ExamDatePicker({
  value,
  today,
  onChange,
}: Readonly<ExamDatePickerProps>): ReactNode {
  const { t } = useTranslation("plans");
  const weekStyle = useWeekRowStyle();

  return (
    <View style={weekStyle}>
      <MonthCalendar
        role="radiogroup"
        label={t("exam.title")}
        firstDate={today}
        lastDate={shiftDate(today, MAX_DAYS_AHEAD)}
        initialDate={value ?? today}
        renderDay={(date) => (
          <CalendarDay
            role="radio"
            tone="accent"
            date={date}
            isToday={date === today}
            selected={date === value}
            disabled={date <= today}
            onPress={() => onChange(date)}
          />
        )}
      />
    </View>
  );
}
