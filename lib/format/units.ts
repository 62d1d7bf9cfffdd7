import type { TFunction } from "i18next";

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = BYTES_PER_KB ** 2;
const BYTES_PER_GB = BYTES_PER_KB ** 3;

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function formatSize(bytes: number, t: TFunction): string {
  if (bytes >= 1000 * BYTES_PER_MB) {
    return t("units.gigabytes", { value: roundToTenth(bytes / BYTES_PER_GB) });
  }
  if (bytes >= 1000 * BYTES_PER_KB) {
    const megabytes = bytes / BYTES_PER_MB;
    return t("units.megabytes", {
      value: megabytes < 10 ? roundToTenth(megabytes) : Math.round(megabytes),
    });
  }
  return t("units.kilobytes", { value: Math.ceil(bytes / BYTES_PER_KB) });
}

export function formatDuration(totalSec: number, t: TFunction): string {
  const seconds = Math.round(totalSec);
  if (seconds > 0 && seconds < 60) return t("units.seconds", { seconds });

  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t("units.minutes", { minutes });
  return minutes === 0
    ? t("units.hours", { hours })
    : t("units.hoursAndMinutes", { hours, minutes });
}
