import type { ProgressByLectureId } from "@/lib/progress/lecture-progress";

import type { Lecture } from "./course";

/**
 * The first unfinished lecture from the most recently watched one onwards,
 * or else the first one that was skipped. Undefined when all are completed.
 */
export function findNextLecture(
  lectures: Lecture[],
  progress: ProgressByLectureId,
): Lecture | undefined {
  const watchTimesMs = lectures.map(({ id }) => {
    const row = progress[id];
    return row ? Date.parse(row.updatedAt) : 0;
  });
  const latestIndex = watchTimesMs.indexOf(Math.max(...watchTimesMs));
  const isUnfinished = ({ id }: Lecture): boolean => !progress[id]?.completed;
  return (
    lectures.slice(latestIndex).find(isUnfinished) ??
    lectures.find(isUnfinished)
  );
}
