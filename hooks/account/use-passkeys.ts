import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import { PASSKEYS_KEY } from "@/services/passkeys/passkey-service";
import { checkPasskeyAvailability } from "@/services/passkeys/sign-in";

/** Undefined until the device and the server have answered. Works while signed out. */
export function usePasskeyAvailability(): boolean | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ["passkeyAvailability"],
    queryFn: () => checkPasskeyAvailability(services),
  }).data;
}

export function usePasskeys(): UseQueryResult<Schemas["PasskeySummary"][]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: PASSKEYS_KEY,
    queryFn: async () => (await readData(api.GET("/me/passkeys"))).items,
    staleTime: 0,
  });
}
