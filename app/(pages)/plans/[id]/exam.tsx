import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ExamDateScreen } from "@/components/plans/exam-date-screen";
import { PlanBoundary } from "@/components/plans/plan-boundary";

export default function ExamRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanBoundary planId={id} screen={ExamDateScreen} />;
}
