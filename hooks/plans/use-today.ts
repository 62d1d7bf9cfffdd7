import { useDeviceTimeMs } from "@/hooks/use-device-time";
import { getLocalDate, type LocalDate } from "@/lib/focus/local-date";

export function useToday(): LocalDate {
  return getLocalDate(useDeviceTimeMs());
}
