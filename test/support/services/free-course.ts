import { readData } from "@/lib/api/client";
import type { PlaybackReport } from "@/lib/progress/lecture-progress";

import { enrolInCourses } from "../courses";
import type { Account } from "../server/account";

/** Enrols `user` in a free demo course of five lectures; the first lasts 600 s. */
export async function enrolInFreeCourse(user: Account) {
  const id = "data-structures";
  await enrolInCourses(user, id);
  const { lectures } = await readData(
    user.api.GET("/courses/{id}", { params: { path: { id } } }),
  );

  return {
    id,
    lectures,
    createReport(lectureIndex: number, positionSec: number): PlaybackReport {
      const { id: lectureId, durationSec } = lectures[lectureIndex];
      return {
        lectureId,
        courseId: id,
        durationSec,
        positionSec,
        addedWatchedSec: 15,
      };
    },
  };
}

export async function fetchServerProgress({ api }: Account) {
  return (await readData(api.GET("/progress"))).items;
}
