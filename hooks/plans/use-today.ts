import { useDeviceTimeMs } from "@/hooks/use-device-time";
import { formatIsoDate, type IsoDate } from "@/lib/plans/calendar";

export function useToday(): IsoDate {
  return formatIsoDate(useDeviceTimeMs());
}
