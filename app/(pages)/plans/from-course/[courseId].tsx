import { useLocalSearchParams } from "expo-router";

import { CourseSelectionScreen } from "@/components/plans/course-selection-screen";

export default function CourseSelectionRoute() {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  return <CourseSelectionScreen courseId={courseId} />;
}
