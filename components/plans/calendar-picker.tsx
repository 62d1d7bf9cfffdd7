import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useWeekRowStyle } from "@/hooks/plans/use-week-row-style";
import { useFormat } from "@/hooks/use-format";
import { getLocalDate, type LocalDate } from "@/lib/focus/local-date";
import { buildMonthGrid } from "@/lib/plans/calendar";

interface CalendarPickerProps {
  value: LocalDate | null;
  /** Only later days can be selected. */
  today: LocalDate;
  onChange: (value: LocalDate) => void;
}

const MAX_MONTH_OFFSET = 24;
// Seven columns cannot grow with the text.
const MAX_TEXT_SCALE = 1.3;

function DayCell({
  date,
  value,
  today,
  onChange,
}: Readonly<CalendarPickerProps & { date: Date }>): ReactNode {
  const format = useFormat();
  const localDate = getLocalDate(date.getTime());
  const isSelected = localDate === value;
  const isDisabled = localDate <= today;
  const restingTone = isDisabled ? "muted" : "foreground";

  return (
    <Pressable
      haptic
      role="radio"
      aria-label={format.weekdayDate(date)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onChange(localDate)}
      className="h-11 flex-1 items-center justify-center"
    >
      <View
        className={joinClasses(
          "size-10 items-center justify-center rounded-full border-[1.5px]",
          localDate === today ? "border-accent" : "border-transparent",
          isSelected && "bg-primary",
          localDate < today && "opacity-50",
        )}
      >
        <Text
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          weight={isDisabled ? "regular" : "semibold"}
          tone={isSelected ? "on-color" : restingTone}
        >
          {format.number(date.getDate())}
        </Text>
      </View>
    </Pressable>
  );
}

/** The system's picker follows the device's language, digits and calendar, not the app's. */
export function CalendarPicker(
  props: Readonly<CalendarPickerProps>,
): ReactNode {
  const { t } = useTranslation("plans");
  const format = useFormat();
  const weekStyle = useWeekRowStyle();
  const todayDate = parseISO(props.today);
  const [monthOffset, setMonthOffset] = useState(() =>
    Math.max(
      differenceInCalendarMonths(
        parseISO(props.value ?? props.today),
        todayDate,
      ),
      0,
    ),
  );
  const month = addMonths(todayDate, monthOffset);

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <Text
          role="heading"
          aria-live="polite"
          variant="section"
          className="flex-1"
        >
          {t("exam.month", {
            month: format.month(month),
            year: format.digits(String(month.getFullYear())),
          })}
        </Text>
        <IconButton
          icon="chevron-back"
          size={22}
          tone="accent"
          label={t("exam.previousMonth")}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon="chevron-forward"
          size={22}
          tone="accent"
          label={t("exam.nextMonth")}
          disabled={monthOffset >= MAX_MONTH_OFFSET}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden className="flex-row" style={weekStyle}>
        {format.weekdays.map((weekday) => (
          <Text
            key={weekday}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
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
      <View role="radiogroup" aria-label={t("exam.title")}>
        {buildMonthGrid(month, format.firstWeekday).map((week, rowIndex) => (
          <View key={rowIndex} className="flex-row" style={weekStyle}>
            {week.map((date, columnIndex) =>
              date ? (
                <DayCell key={columnIndex} date={date} {...props} />
              ) : (
                <View key={columnIndex} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
