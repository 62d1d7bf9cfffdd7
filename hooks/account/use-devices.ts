import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccount } from "@/hooks/use-account";
import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

const DEVICES_KEY = ["account", "devices"] as const;

export function useDevices(): UseQueryResult<Schemas["DeviceSummary"][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: DEVICES_KEY,
    queryFn: async () => (await readData(api.GET("/me/devices"))).items,
    staleTime: 0,
  });
}

export function useRevokeDevice(): (deviceId: string) => Promise<unknown> {
  const { api, queryClient } = useAccount();
  return (id) =>
    api
      .DELETE("/me/devices/{id}", { params: { path: { id } } })
      .finally(() => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }));
}
