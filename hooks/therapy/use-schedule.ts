import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useAccount } from "@/hooks/use-account";
import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import type { Schedule } from "@/lib/therapy/types";
import { getScheduleQuery } from "@/services/therapy/queries";

export interface ScheduleActions {
  saveProfile(profile: Schemas["TherapistProfileRequest"]): Promise<void>;
  addRules(rules: Schemas["RuleRequest"]): Promise<void>;
  removeRule(id: string): Promise<void>;
  addException(date: string): Promise<void>;
  removeException(date: string): Promise<void>;
}

export function useSchedule(): UseQueryResult<Schedule> {
  return useQuery(getScheduleQuery(useAccount().api));
}

export function useScheduleActions(): ScheduleActions {
  const { api, queryClient } = useAccount();
  const { queryKey } = getScheduleQuery(api);

  const { mutateAsync: applyChange } = useMutation({
    // Requests run in turn, so the last response holds every change.
    scope: { id: "schedule" },
    async mutationFn(sendRequest: () => Promise<{ data?: Schedule }>) {
      const schedule = await readData(sendRequest());
      // A refetch in transit would bring back the previous schedule.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, schedule);
    },
    // The server may have applied a change whose response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });

  return {
    saveProfile: (body) =>
      applyChange(() => api.PUT("/schedule/profile", { body })),
    addRules: (body) =>
      applyChange(() => api.POST("/schedule/rules", { body })),
    removeRule: (id) =>
      applyChange(() =>
        api.DELETE("/schedule/rules/{id}", { params: { path: { id } } }),
      ),
    addException: (date) =>
      applyChange(() =>
        api.PUT("/schedule/exceptions/{date}", { params: { path: { date } } }),
      ),
    removeException: (date) =>
      applyChange(() =>
        api.DELETE("/schedule/exceptions/{date}", {
          params: { path: { date } },
        }),
      ),
  };
}
