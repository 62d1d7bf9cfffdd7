import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PlanBoundary } from "@/components/plans/plan-boundary";
import { PlanScreen } from "@/components/plans/plan-screen";

export default function PlanRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanBoundary planId={id} screen={PlanScreen} />;
}
