import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AddLecturesScreen } from "@/components/plans/add-lectures-screen";
import { PlanBoundary } from "@/components/plans/plan-boundary";

export default function AddLecturesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanBoundary planId={id} screen={AddLecturesScreen} />;
}
