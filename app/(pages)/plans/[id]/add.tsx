import { useLocalSearchParams } from "expo-router";

import { AddLecturesScreen } from "@/components/plans/add-lectures-screen";
import { PlanBoundary } from "@/components/plans/plan-boundary";

export default function AddLecturesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanBoundary planId={id} screen={AddLecturesScreen} />;
}
