import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "@/hooks/use-format";
import { getLocalDate, type LocalDate } from "@/lib/calendar/local-date";
import { buildMonthGrid } from "@/lib/calendar/month-grid";

import { MAX_CALENDAR_TEXT_SCALE } from "./calendar-day";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface MonthCalendarProps {
  label: string;
  role: "group" | "radiogroup";
  /** The months from `firstDate` to `lastDate` can be shown. */
  firstDate: LocalDate;
  lastDate: LocalDate;
  initialDate?: LocalDate;
  renderDay: (date: LocalDate) => ReactNode;
}

/** The system's picker follows the device's language, digits and calendar, not the app's. */
export function MonthCalendar({
  label,
  role,
  firstDate,
  lastDate,
  initialDate = firstDate,
  renderDay,
}: Readonly<MonthCalendarProps>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const getMonthOffset = (date: LocalDate): number =>
    differenceInCalendarMonths(parseISO(date), parseISO(firstDate));
  const [monthOffset, setMonthOffset] = useState(() =>
    Math.max(getMonthOffset(initialDate), 0),
  );
  const month = addMonths(parseISO(firstDate), monthOffset);

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          size={22}
          label={t("calendar.previousMonth")}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="label"
          align="center"
          className="flex-1"
        >
          {t("calendar.month", {
            month: format.month(month),
            year: format.digits(String(month.getFullYear())),
          })}
        </Text>
        <IconButton
          icon="chevron-forward"
          size={22}
          label={t("calendar.nextMonth")}
          disabled={monthOffset >= getMonthOffset(lastDate)}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {format.weekdays.map((weekday) => (
          <Text
            key={weekday}
            maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
            variant="micro"
            tone="muted"
            align="center"
            numberOfLines={1}
            className="flex-1"
          >
            {format.weekday(weekday, "short")}
          </Text>
        ))}
      </View>
      <View role={role} aria-label={label}>
        {buildMonthGrid(month, format.firstWeekday).map((week, rowIndex) => (
          <View key={rowIndex} className="flex-row">
            {week.map((date, columnIndex) => (
              <View key={date?.getTime() ?? columnIndex} className="flex-1">
                {date && renderDay(getLocalDate(date.getTime()))}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
