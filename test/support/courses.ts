import { readData } from "@/lib/api/client";

import type { Account } from "./server/account";

export async function enrolInCourses(account: Account, ...courseIds: string[]) {
  for (const courseId of courseIds) {
    await readData(account.api.POST("/enrolments", { body: { courseId } }));
  }
}

/** Enrols and reports each demo lecture as watched up to its fraction; the last is the most recent. */
export async function watchLectures(
  account: Account,
  fractionsByLectureId: Record<string, number>,
) {
  const entries = Object.entries(fractionsByLectureId);
  for (const [index, [lectureId, fraction]] of entries.entries()) {
    // A demo lecture's id is its course's id and its number.
    const id = lectureId.replace(/-\d+$/, "");
    await enrolInCourses(account, id);
    const { lectures } = await readData(
      account.api.GET("/courses/{id}", { params: { path: { id } } }),
    );
    const lecture = lectures.find((candidate) => candidate.id === lectureId);
    if (!lecture) throw new Error(`demo lecture ${lectureId} does not exist`);
    const positionSec = Math.floor(lecture.durationSec * fraction);
    const item = {
      lectureId,
      positionSec,
      watchedSec: positionSec,
      completed: fraction === 1,
      updatedAt: new Date(Date.UTC(2026, 0, 1, 9, index)).toISOString(),
    };
    await readData(account.api.PUT("/progress", { body: { items: [item] } }));
  }
}
