import { useLocalSearchParams } from "expo-router";

import { CourseScreen } from "@/components/course/course-screen";

export default function CourseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CourseScreen courseId={id} />;
}
