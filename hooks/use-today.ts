import { getLocalDate, type LocalDate } from "@/lib/calendar/local-date";

import { useDeviceTimeMs } from "./use-device-time";

export function useToday(): LocalDate {
  return getLocalDate(useDeviceTimeMs());
}
