import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccount } from "@/hooks/use-account";
import { useRecords } from "@/hooks/use-records";
import { type PlanGroup, sortByName, type StudyPlan } from "@/lib/plans/plan";

export function usePlans(): StudyPlan[] {
  return sortByName(useRecords(useAccount().plans.collection));
}

export function usePlan(planId: string | undefined): StudyPlan | undefined {
  return useRecords(useAccount().plans.collection).find(
    ({ id }) => id === planId,
  );
}

export function usePlanGroups(): PlanGroup[] {
  return sortByName(useRecords(useAccount().plans.groups));
}

/** Has data once this device has synced, which tells "no plans" from "none received yet". */
export function usePlanSync(): UseQueryResult<boolean> {
  const { plans } = useAccount();
  return useQuery({
    queryKey: ["planSync"],
    queryFn: () => plans.sync().then(() => true),
  });
}
