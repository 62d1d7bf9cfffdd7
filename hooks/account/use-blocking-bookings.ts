import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccount } from "@/hooks/use-account";
import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { THERAPY_KEY } from "@/services/therapy/queries";

/** The confirmed future bookings that block a deletion request. */
export function useBlockingBookings(): UseQueryResult<
  Schemas["BookingDetail"][]
> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [THERAPY_KEY, "blockingDeletion"],
    queryFn: async () =>
      (await readData(api.GET("/me/deletion/blocking-bookings"))).items,
    staleTime: 0,
    meta: { persist: false },
  });
}
