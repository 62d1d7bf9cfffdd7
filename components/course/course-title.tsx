import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import type { CourseSummary } from "@/lib/catalogue/course";

/** A card's first lines: the course's title and its lecturer. */
export function CourseTitle({
  course,
}: Readonly<{ course: CourseSummary }>): ReactNode {
  const format = useFormat();
  const lecturerName = format.localize(course, "lecturerName");

  return (
    <>
      <Text variant="label" numberOfLines={2}>
        {format.localize(course, "title")}
      </Text>
      {lecturerName ? (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {lecturerName}
        </Text>
      ) : null}
    </>
  );
}
