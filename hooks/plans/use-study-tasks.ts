import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import type { PlanEntry } from "@/lib/plans/entries";
import { selectStudyTasks, type StudyTask } from "@/lib/plans/study-tasks";
import { selectBaselines } from "@/store/progress-baselines";

import { useToday } from "./use-today";

export function useStudyTasks(entries: PlanEntry[]): StudyTask[] {
  const baselineState = useStore(useAccount().plans.baselineStore);
  return selectStudyTasks(entries, selectBaselines(baselineState, useToday()));
}
