import { useTranslation } from "react-i18next";

import type { LocalDate } from "@/lib/focus/local-date";
import { countDaysBetween } from "@/lib/plans/calendar";

import { useToday } from "./use-today";

export function useCountdownLabel(examDate: LocalDate): string {
  const { t } = useTranslation("plans");
  const dayCount = countDaysBetween(useToday(), examDate);
  if (dayCount < 0) return t("countdown.passed");
  if (dayCount === 0) return t("countdown.today");
  if (dayCount === 1) return t("countdown.tomorrow");
  return t("countdown.days", { count: dayCount });
}
