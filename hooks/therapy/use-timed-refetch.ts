import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/hooks/use-services";
import { getNextChangeMs } from "@/lib/therapy/booking";
import type { Booking } from "@/lib/therapy/types";

// The device's estimate of the server's time can be a few seconds ahead.
const MARGIN_MS = 5_000;

interface BookingQuery {
  dataUpdatedAt: number;
  refetch(): unknown;
}

/** Refetches when time alone changes what the server permits for one of `bookings`. */
export function useTimedRefetch(
  query: BookingQuery,
  bookings: readonly Booking[],
): void {
  const { clock } = useServices();

  const startRefetchTimer = useEffectEvent(() => {
    const nowMs = clock.getTimeMs();
    const changeMs = getNextChangeMs(bookings, nowMs);
    if (changeMs === null) return;
    return clock.startTimer(
      () => query.refetch(),
      changeMs - nowMs + MARGIN_MS,
    );
  });

  useEffect(() => startRefetchTimer(), [query.dataUpdatedAt]);
}
