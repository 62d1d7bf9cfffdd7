import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconLine } from "@/components/therapy/icon-line";
import { CalendarDay } from "@/components/ui/calendar-day";
import { Card } from "@/components/ui/card";
import { MonthCalendar } from "@/components/ui/month-calendar";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useErrorToast } from "@/components/ui/use-error-toast";
import { useScheduleActions } from "@/hooks/therapy/use-schedule";
import { useServerTimeMs } from "@/hooks/therapy/use-server-time";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useWeekRowStyle } from "@/hooks/use-week-row-style";
import {
  getLocalDate,
  type LocalDate,
  shiftDate,
} from "@/lib/calendar/local-date";

const MAX_DAYS_AHEAD = 365;

export function DaysOff({
  dates,
}: Readonly<{ dates: LocalDate[] }>): ReactNode {
  const { t } = useTranslation("therapy");
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const weekStyle = useWeekRowStyle();
  const { addException, removeException } = useScheduleActions();
  const today = getLocalDate(useServerTimeMs());
  const lastDate = shiftDate(today, MAX_DAYS_AHEAD);

  function renderDay(date: LocalDate): ReactNode {
    const isDayOff = dates.includes(date);
    const toggleException = isDayOff ? removeException : addException;
    return (
      <CalendarDay
        role="checkbox"
        tone="therapy"
        date={date}
        isToday={date === today}
        selected={isDayOff}
        disabled={isOffline || date < today || date > lastDate}
        onPress={() => toggleException(date).catch(showError)}
      />
    );
  }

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
          <MonthCalendar
            role="group"
            label={t("daysOff.title")}
            firstDate={today}
            lastDate={lastDate}
            renderDay={renderDay}
          />
        </Card>
      </View>
      <IconLine
        icon="information-circle-outline"
        text={t("daysOff.bookingsStay")}
      />
    </View>
  );
}
