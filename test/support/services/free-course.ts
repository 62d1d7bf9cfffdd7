import { readData } from "@/lib/api/client";
import type { PlaybackReport } from "@/lib/progress/lecture-progress";

import type { Account } from "../server/account";

/** Enrols `user` in a free demo course of several lectures, the longest first. */
export async function enrolInFreeCourse({ api }: Account) {
  const { items } = await readData(api.GET("/courses"));
  const card = items.find(
    ({ priceMinor, lectureCount }) => priceMinor === 0 && lectureCount >= 3,
  );
  if (!card) throw new Error("The demo data has no free course of 3 lectures");
  await api.POST("/enrolments", { body: { courseId: card.id } });
  const course = await readData(
    api.GET("/courses/{id}", { params: { path: { id: card.id } } }),
  );
  const lectures = course.lectures.toSorted(
    (first, second) => second.durationSec - first.durationSec,
  );

  return {
    id: course.id,
    lectures,
    createReport(lectureIndex: number, positionSec: number): PlaybackReport {
      const { id: lectureId, durationSec } = lectures[lectureIndex];
      return {
        lectureId,
        courseId: course.id,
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
