import { useClockTimeMs } from "./use-clock-time";
import { useServices } from "./use-services";

const UPDATE_INTERVAL_MS = 60_000;

export function useDeviceTimeMs(): number {
  return useClockTimeMs(useServices().adapters.clock, UPDATE_INTERVAL_MS);
}
