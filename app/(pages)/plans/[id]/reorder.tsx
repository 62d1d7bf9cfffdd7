import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PlanBoundary } from "@/components/plans/plan-boundary";
import { ReorderScreen } from "@/components/plans/reorder-screen";

export default function ReorderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanBoundary planId={id} screen={ReorderScreen} />;
}
