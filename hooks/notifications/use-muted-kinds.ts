import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAccount } from "@/hooks/use-account";
import { readData } from "@/lib/api/client";
import type { NotificationKind } from "@/lib/notifications/notification";
import { getMutedKindsQuery } from "@/services/notifications/queries";

export function useMutedKinds(): UseQueryResult<NotificationKind[]> {
  return useQuery(getMutedKindsQuery(useAccount().api));
}

/** Its variable is whether `kind` is to be muted. */
export function useSetMuted(
  kind: NotificationKind,
): UseMutationResult<void, Error, boolean> {
  const { api, queryClient } = useAccount();

  return useMutation({
    // Requests run in turn, so the last response holds every change.
    scope: { id: "mutedNotificationKinds" },
    async mutationFn(isMuted) {
      const { mutedKinds } = await readData(
        api.PUT("/notifications/preferences/{kind}", {
          params: { path: { kind } },
          body: { isMuted },
        }),
      );
      queryClient.setQueryData(getMutedKindsQuery(api).queryKey, mutedKinds);
    },
  });
}
