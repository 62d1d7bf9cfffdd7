import { useTranslation } from "react-i18next";

import { useToday } from "@/hooks/use-today";
import { countDaysBetween, type LocalDate } from "@/lib/calendar/local-date";

export function useCountdownLabel(examDate: LocalDate): string {
  const { t } = useTranslation("plans");
  const dayCount = countDaysBetween(useToday(), examDate);
  if (dayCount < 0) return t("countdown.passed");
  if (dayCount === 0) return t("countdown.today");
  if (dayCount === 1) return t("countdown.tomorrow");
  return t("countdown.days", { count: dayCount });
}
