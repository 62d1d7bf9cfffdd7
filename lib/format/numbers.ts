import type { LocaleSettings } from "@/constants/preferences";

import { toArabicIndicDigits } from "./digits";

function usesArabicIndicDigits({ language, digits }: LocaleSettings): boolean {
  return language === "ar" && digits === "arabic";
}

export function formatDigits(text: string, settings: LocaleSettings): string {
  return usesArabicIndicDigits(settings) ? toArabicIndicDigits(text) : text;
}

const numberFormats = new Map<number | undefined, Intl.NumberFormat>();

// Constructing an Intl.NumberFormat crosses into the platform on Hermes, so each is built once.
function getNumberFormat(fractionDigits?: number): Intl.NumberFormat {
  const numberFormat =
    numberFormats.get(fractionDigits) ??
    new Intl.NumberFormat("en-US", {
      minimumFractionDigits: fractionDigits ?? 0,
      maximumFractionDigits: fractionDigits ?? 2,
    });
  numberFormats.set(fractionDigits, numberFormat);
  return numberFormat;
}

/** Shows exactly `fractionDigits` decimals, or up to two when it is omitted. */
export function formatNumber(
  value: number,
  settings: LocaleSettings,
  fractionDigits?: number,
): string {
  // The digits are mapped here because Hermes's numbering system varies with the OS version.
  const text = getNumberFormat(fractionDigits).format(value);
  return usesArabicIndicDigits(settings)
    ? toArabicIndicDigits(text).replaceAll(",", "٬").replace(".", "٫")
    : text;
}

/** Formats a fraction in [0, 1]. Only a complete value reads 100%. */
export function formatPercent(
  fraction: number,
  settings: LocaleSettings,
): string {
  const percent = Math.min(
    Math.round(fraction * 100),
    fraction < 1 ? 99 : Infinity,
  );
  return (
    formatNumber(percent, settings) +
    (usesArabicIndicDigits(settings) ? "٪" : "%")
  );
}

/** Formats a playback position as m:ss, or h:mm:ss from one hour. */
export function formatClock(
  totalSec: number,
  settings: LocaleSettings,
): string {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const [first, ...rest] =
    hours > 0 ? [hours, minutes, wholeSec % 60] : [minutes, wholeSec % 60];
  const padded = rest.map((part) => String(part).padStart(2, "0"));
  return formatDigits([first, ...padded].join(":"), settings);
}
