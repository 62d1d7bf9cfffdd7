import { getCalendars, getLocales } from "expo-localization";

import type { Language } from "@/constants/preferences";

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === "ar" ? "ar" : "en";
}

/** Returns 0 for Sunday to 6 for Saturday; expo-localization numbers Sunday as 1. */
export function getDeviceFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 1) - 1;
}
