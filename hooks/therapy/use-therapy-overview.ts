import { useQuery } from "@tanstack/react-query";

import { useAccount } from "@/hooks/use-account";
import type { Schemas } from "@/lib/api/types";
import { getEndMs, getHoldRemainingSec } from "@/lib/therapy/booking";
import type { Booking } from "@/lib/therapy/types";
import { getOverviewQuery } from "@/services/therapy/queries";

import { useServerTimeMs } from "./use-server-time";

export interface ActiveHold {
  booking: Booking;
  remainingSec: number;
}

function useOverview(): Schemas["TherapyOverview"] | undefined {
  return useQuery(getOverviewQuery(useAccount().api)).data;
}

export function useEmergencyNumber(): string | null {
  return useOverview()?.emergencyNumber ?? null;
}

/** The student's confirmed sessions that have not ended, also when the cache is old. */
export function useUpcomingBookings(): Booking[] {
  const nowMs = useServerTimeMs();
  return (useOverview()?.upcomingBookings ?? []).filter(
    (booking) => getEndMs(booking) > nowMs,
  );
}

/** The student's hold until it expires. It renders every second while there is one. */
export function useActiveHold(): ActiveHold | null {
  const booking = useOverview()?.hold;
  const nowMs = useServerTimeMs(booking ? 1_000 : undefined);
  const remainingSec = booking ? getHoldRemainingSec(booking, nowMs) : 0;
  return booking && remainingSec > 0 ? { booking, remainingSec } : null;
}
