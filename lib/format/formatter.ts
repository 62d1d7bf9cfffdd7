import type { TFunction } from "i18next";

import {
  LANGUAGE_DIRECTIONS,
  type Language,
  type LocaleSettings,
} from "@/constants/preferences";
import { isolateText } from "@/lib/i18n/bidi";
import { getLocalizedField, type Bilingual } from "@/lib/i18n/localized-field";

import {
  formatDate,
  formatRelative,
  formatWeekday,
  type DateInput,
} from "./dates";
import { formatMoney } from "./money";
import {
  formatClock,
  formatDigits,
  formatNumber,
  formatPercent,
} from "./numbers";
import { formatDuration, formatSize } from "./units";

type OptionalText = string | false | null | undefined;

export interface Formatter {
  language: Language;
  /** 0 for Sunday to 6 for Saturday, as the device sets it. */
  firstWeekday: number;
  /** The seven weekday numbers, from `firstWeekday`. */
  weekdays: number[];
  localize<Field extends string>(
    entity: Bilingual<NoInfer<Field>>,
    field: Field,
  ): string;
  digits(text: string): string;
  number(value: number, fractionDigits?: number): string;
  percent(fraction: number): string;
  money(amountMinor: number, currency: string): string;
  size(bytes: number): string;
  duration(totalSec: number): string;
  clock(totalSec: number): string;
  date(date: DateInput): string;
  shortDate(date: DateInput): string;
  weekdayDate(date: DateInput): string;
  month(date: DateInput): string;
  time(date: DateInput): string;
  dateTime(date: DateInput): string;
  relative(date: DateInput, now: DateInput): string;
  weekday(weekday: number, width?: "long" | "short"): string;
  /** Joins items of one kind with commas. */
  list(items: readonly OptionalText[]): string;
  /** Joins facts about one thing. Arabic uses a comma, because a middle dot reads as zero. */
  details(items: readonly OptionalText[]): string;
}

export function createFormatter(
  settings: LocaleSettings,
  t: TFunction,
  firstWeekday: number,
): Formatter {
  const { language } = settings;
  const joinItems = (
    items: readonly OptionalText[],
    separator: string,
  ): string => {
    const texts = items.flatMap((item) => item || []);
    if (texts.length === 1) return texts[0];
    return texts
      .map((text) => isolateText(text, LANGUAGE_DIRECTIONS[language]))
      .join(separator);
  };

  return {
    language,
    firstWeekday,
    weekdays: Array.from(
      { length: 7 },
      (_, index) => (firstWeekday + index) % 7,
    ),
    localize: (entity, field) => getLocalizedField(entity, field, language),
    digits: (text) => formatDigits(text, settings),
    number: (value, fractionDigits) =>
      formatNumber(value, settings, fractionDigits),
    percent: (fraction) => formatPercent(fraction, settings),
    money: (amountMinor, currency) =>
      formatMoney(amountMinor, currency, settings),
    size: (bytes) => formatSize(bytes, t),
    duration: (totalSec) => formatDuration(totalSec, t),
    clock: (totalSec) => formatClock(totalSec, settings),
    date: (date) => formatDate(date, "date", settings),
    shortDate: (date) => formatDate(date, "shortDate", settings),
    weekdayDate: (date) => formatDate(date, "weekdayDate", settings),
    month: (date) => formatDate(date, "month", settings),
    time: (date) => formatDate(date, "time", settings),
    dateTime: (date) => formatDate(date, "dateTime", settings),
    relative: (date, now) => formatRelative(date, now, t),
    weekday: (weekday, width = "long") =>
      formatWeekday(weekday, width, settings),
    list: (items) => joinItems(items, t("separators.list")),
    details: (items) => joinItems(items, t("separators.details")),
  };
}
