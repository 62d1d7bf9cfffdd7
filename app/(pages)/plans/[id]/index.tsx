import { useLocalSearchParams } from "expo-router";

import { PlanScreen } from "@/components/plans/plan-screen";
import { PlanBoundary } from "@/components/plans/plan-boundary";

export default function PlanRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanBoundary planId={id} screen={PlanScreen} />;
}
