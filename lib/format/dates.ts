import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from "date-fns/constants";
import { format } from "date-fns/format";
import { ar } from "date-fns/locale/ar";
import { enUS } from "date-fns/locale/en-US";
import type { TFunction } from "i18next";

import type { LocaleSettings } from "@/constants/preferences";

import { formatDigits } from "./numbers";

/** A Date, an ISO 8601 string or epoch milliseconds. */
export type DateInput = Date | string | number;

const LOCALES = { ar, en: enUS };
const RELATIVE_UNITS = [
  { name: "years", durationMs: 365 * millisecondsInDay },
  { name: "months", durationMs: 30 * millisecondsInDay },
  { name: "days", durationMs: millisecondsInDay },
  { name: "hours", durationMs: millisecondsInHour },
  { name: "minutes", durationMs: millisecondsInMinute },
] as const;

// Explicit patterns keep the calendar Gregorian on devices whose locale defaults to Hijri.
const PATTERNS = {
  date: { en: "d MMMM yyyy", ar: "d MMMM yyyy" },
  shortDate: { en: "d MMM", ar: "d MMMM" },
  weekdayDate: { en: "EEEE, d MMMM", ar: "EEEE، d MMMM" },
  month: { en: "MMMM", ar: "MMMM" },
  time: { en: "h:mm a", ar: "h:mm\u00a0a" },
  dateTime: { en: "EEE d MMM, h:mm a", ar: "EEEE d MMMM، h:mm\u00a0a" },
  longWeekday: { en: "EEEE", ar: "EEEE" },
  shortWeekday: { en: "EEE", ar: "EEE" },
};

export function formatDate(
  date: DateInput,
  patternName: keyof typeof PATTERNS,
  settings: LocaleSettings,
): string {
  const { language } = settings;
  const text = format(date, PATTERNS[patternName][language], {
    locale: LOCALES[language],
  });
  return formatDigits(text, settings);
}

/** `weekday` is 0 for Sunday to 6 for Saturday. */
export function formatWeekday(
  weekday: number,
  width: "long" | "short",
  settings: LocaleSettings,
): string {
  // 1 January 2023 was a Sunday.
  return formatDate(
    new Date(2023, 0, 1 + weekday),
    `${width}Weekday`,
    settings,
  );
}

/** date-fns is not used here: its Arabic duals are nominative, which is wrong after a preposition. */
export function formatRelative(
  date: DateInput,
  now: DateInput,
  t: TFunction,
): string {
  const offsetMs = new Date(date).getTime() - new Date(now).getTime();
  const distanceMs = Math.abs(offsetMs);
  const unit = RELATIVE_UNITS.find(
    ({ durationMs }) => distanceMs >= durationMs,
  );
  if (!unit) return t("time.now");

  const distance = t(`time.${unit.name}`, {
    count: Math.round(distanceMs / unit.durationMs),
  });
  return t(offsetMs < 0 ? "time.past" : "time.future", { distance });
}
