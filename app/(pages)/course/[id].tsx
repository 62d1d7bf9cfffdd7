import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CourseScreen } from "@/components/course/course-screen";

export default function CourseRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CourseScreen courseId={id} />;
}
