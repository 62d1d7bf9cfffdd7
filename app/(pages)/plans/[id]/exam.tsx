import { useLocalSearchParams } from "expo-router";

import { ExamScreen } from "@/components/plans/exam-screen";
import { PlanBoundary } from "@/components/plans/plan-boundary";

export default function ExamRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanBoundary planId={id} screen={ExamScreen} />;
}
