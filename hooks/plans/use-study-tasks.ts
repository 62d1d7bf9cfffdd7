import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { useToday } from "@/hooks/use-today";
import type { PlanEntry } from "@/lib/plans/entries";
import { selectStudyTasks, type StudyTask } from "@/lib/plans/study-tasks";
import { selectBaselines } from "@/store/progress-baselines";

export function useStudyTasks(entries: PlanEntry[]): StudyTask[] {
  const baselineState = useStore(useAccount().plans.baselineStore);
  return selectStudyTasks(entries, selectBaselines(baselineState, useToday()));
}
