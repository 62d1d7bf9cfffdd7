import { useTranslation } from "react-i18next";

import { getDeviceTimeZone } from "@/lib/calendar/time-zone";

/** Shows the IANA id, which has no translation, only for a zone other than the device's. */
export function useTimeZoneLabel(timeZone: string): string {
  const { t } = useTranslation("therapy");
  return timeZone === getDeviceTimeZone()
    ? t("rules.localTime")
    : t("rules.zoneTime", { timeZone });
}
