import { useLocalSearchParams } from "expo-router";

import { ReorderScreen } from "@/components/plans/reorder-screen";
import { PlanBoundary } from "@/components/plans/plan-boundary";

export default function ReorderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanBoundary planId={id} screen={ReorderScreen} />;
}
