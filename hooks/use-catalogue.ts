import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

import { useAccount } from "./use-account";

/** Every university, college and major. */
export function useCatalogue(): UseQueryResult<Schemas["Catalogue"]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ["catalogue"],
    queryFn: () => readData(api.GET("/catalogue")),
  });
}
