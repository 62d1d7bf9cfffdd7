import { addMonths } from "date-fns/addMonths";
import { isSameMonth } from "date-fns/isSameMonth";
import { startOfDay } from "date-fns/startOfDay";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { IconLine } from "@/components/therapy/icon-line";
import { useErrorToast } from "@/components/therapy/use-error-toast";
import { Card } from "@/components/ui/card";
import { joinClasses } from "@/components/ui/class-names";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useWeekRowStyle } from "@/hooks/plans/use-week-row-style";
import { useScheduleActions } from "@/hooks/therapy/use-schedule";
import { useServerTimeMs } from "@/hooks/therapy/use-server-time";
import { useFormat } from "@/hooks/use-format";
import { useIsOffline } from "@/hooks/use-is-offline";
import { usePendingAction } from "@/hooks/use-pending-action";
import { getLocalDate } from "@/lib/focus/local-date";
import { buildMonthGrid } from "@/lib/plans/calendar";
import { getLastExceptionDate } from "@/lib/therapy/schedule";

interface DayCellProps {
  date: Date;
  isDayOff: boolean;
  isToday: boolean;
  isInRange: boolean;
}

// Seven columns cannot grow with the text.
const MAX_TEXT_SCALE = 1.3;

function DayCell({
  date,
  isDayOff,
  isToday,
  isInRange,
}: Readonly<DayCellProps>): ReactNode {
  const format = useFormat();
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const { addException, removeException } = useScheduleActions();
  const toggle = usePendingAction(() =>
    (isDayOff ? removeException : addException)(
      getLocalDate(date.getTime()),
    ).catch(showError),
  );

  return (
    <Pressable
      haptic
      role="checkbox"
      aria-label={format.weekdayDate(date)}
      aria-checked={isDayOff}
      disabled={isOffline || !isInRange}
      onPress={toggle.run}
      className={joinClasses(
        "min-h-11 items-center justify-center",
        !isInRange && "opacity-40",
      )}
    >
      <View
        className={joinClasses(
          "min-h-9 min-w-9 items-center justify-center rounded-full border-[1.5px]",
          isToday ? "border-therapy" : "border-transparent",
          isDayOff ? "bg-therapy-solid" : "bg-transparent",
        )}
      >
        {toggle.isPending ? (
          <ActivityIndicator aria-hidden />
        ) : (
          <Text
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            weight={isDayOff ? "semibold" : "regular"}
            tone={isDayOff ? "on-color" : "foreground"}
          >
            {format.number(date.getDate())}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function DaysOff({ dates }: Readonly<{ dates: string[] }>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const weekStyle = useWeekRowStyle();
  const today = startOfDay(useServerTimeMs());
  const lastDate = getLastExceptionDate(today);
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(today, monthOffset);

  return (
    <View className="gap-2">
      <View>
        <SectionHeader title={t("daysOff.title")} />
        <Text variant="caption" tone="muted">
          {t("daysOff.message")}
        </Text>
      </View>
      <View style={weekStyle}>
        <Card padded={false} className="py-2">
          <View className="flex-row items-center">
            <IconButton
              icon="chevron-back"
              size={20}
              label={t("daysOff.previousMonth")}
              disabled={monthOffset === 0}
              onPress={() => setMonthOffset(monthOffset - 1)}
            />
            <Text
              aria-live="polite"
              variant="label"
              align="center"
              className="flex-1"
            >
              {t("daysOff.month", {
                month: format.month(month),
                year: format.digits(String(month.getFullYear())),
              })}
            </Text>
            <IconButton
              icon="chevron-forward"
              size={20}
              label={t("daysOff.nextMonth")}
              disabled={isSameMonth(month, lastDate)}
              onPress={() => setMonthOffset(monthOffset + 1)}
            />
          </View>
          <View aria-hidden className="flex-row">
            {format.weekdays.map((weekday) => (
              <Text
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                key={weekday}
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
          {buildMonthGrid(month, format.firstWeekday).map((week, weekIndex) => (
            <View key={weekIndex} className="flex-row">
              {week.map((date, dayIndex) => (
                <View key={date?.getTime() ?? dayIndex} className="flex-1">
                  {date && (
                    <DayCell
                      date={date}
                      isDayOff={dates.includes(getLocalDate(date.getTime()))}
                      isToday={date.getTime() === today.getTime()}
                      isInRange={date >= today && date <= lastDate}
                    />
                  )}
                </View>
              ))}
            </View>
          ))}
        </Card>
      </View>
      <IconLine
        icon="information-circle-outline"
        text={t("daysOff.bookingsStay")}
      />
    </View>
  );
}
