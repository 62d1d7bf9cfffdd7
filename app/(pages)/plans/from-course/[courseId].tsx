import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CourseSelectionScreen } from "@/components/plans/course-selection-screen";

export default function CourseSelectionRoute(): ReactNode {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  return <CourseSelectionScreen courseId={courseId} />;
}
