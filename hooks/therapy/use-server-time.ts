import { useClockTimeMs } from "@/hooks/use-clock-time";
import { useServices } from "@/hooks/use-services";

export function useServerTimeMs(intervalMs = 15_000): number {
  return useClockTimeMs(useServices().clock, intervalMs);
}
