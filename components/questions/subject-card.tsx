import type { ReactNode } from "react";
import { View } from "react-native";

import { CourseCover } from "@/components/course/course-cover";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useCourse } from "@/hooks/use-course";
import { useFormat } from "@/hooks/use-format";
import type { QuestionSubject } from "@/lib/questions/question";

export function SubjectCard({
  courseId,
  lectureId,
  positionSec,
}: Readonly<QuestionSubject>): ReactNode {
  const format = useFormat();
  const course = useCourse(courseId).data;
  if (!course) return null;
  const lecture = course.lectures.find(({ id }) => id === lectureId);

  return (
    <Card padded={false} className="flex-row items-center gap-3 p-3">
      <CourseCover
        course={course}
        iconSize={22}
        className="size-12 rounded-xl"
      />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {format.localize(lecture ?? course, "title")}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {format.localize(course, lecture ? "title" : "lecturerName")}
        </Text>
      </View>
      {positionSec !== undefined && (
        <Pill icon="time" label={format.clock(positionSec)} />
      )}
    </Card>
  );
}
