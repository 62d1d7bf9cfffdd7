import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { useFormat } from "@/hooks/use-format";
import { usePendingAction } from "@/hooks/use-pending-action";
import type { LocalDate } from "@/lib/calendar/local-date";

import { joinClasses } from "./class-names";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { SOLID_BACKGROUNDS } from "./tone-classes";

interface CalendarDayProps {
  date: LocalDate;
  role: "checkbox" | "radio";
  tone: keyof typeof TODAY_BORDERS;
  isToday: boolean;
  selected: boolean;
  disabled: boolean;
  /** While a returned promise is pending, the day shows progress and ignores taps. */
  onPress: () => unknown;
}

// Seven columns cannot grow with the text.
export const MAX_CALENDAR_TEXT_SCALE = 1.3;

const TODAY_BORDERS = { accent: "border-accent", therapy: "border-therapy" };

export function CalendarDay({
  date,
  role,
  tone,
  isToday,
  selected,
  disabled,
  onPress,
}: Readonly<CalendarDayProps>): ReactNode {
  const format = useFormat();
  const { isPending, run } = usePendingAction(onPress);
  const startOfDay = parseISO(date);
  const unselectedTone = disabled ? "muted" : "foreground";

  return (
    <Pressable
      haptic
      role={role}
      aria-label={format.weekdayDate(startOfDay)}
      aria-checked={selected}
      disabled={disabled}
      onPress={run}
      className="h-11 items-center justify-center"
    >
      <View
        className={joinClasses(
          "size-10 items-center justify-center rounded-full border-[1.5px]",
          isToday ? TODAY_BORDERS[tone] : "border-transparent",
          selected ? SOLID_BACKGROUNDS[tone] : "bg-transparent",
        )}
      >
        {isPending ? (
          <ActivityIndicator aria-hidden />
        ) : (
          <Text
            maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
            weight={disabled ? "regular" : "semibold"}
            tone={selected ? "on-color" : unselectedTone}
          >
            {format.number(startOfDay.getDate())}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
