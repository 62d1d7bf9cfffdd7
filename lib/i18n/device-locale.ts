import { getCalendars } from "expo-localization";

/** Returns 0 for Sunday to 6 for Saturday; expo-localization numbers Sunday as 1. */
export function getDeviceFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 1) - 1;
}
