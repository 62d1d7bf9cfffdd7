import { readData } from "@/lib/api/client";

import type { Account } from "../server/account";

export const COURSE_ID = "human-anatomy-1";
export const LECTURE_ID = `${COURSE_ID}-01`;
export const LECTURE_DURATION_SEC = 600;
export const COURSE_PATH = `/course/${COURSE_ID}`;
export const SEARCH_PATH = `/transcripts/${COURSE_ID}`;
export const FIRST_CUE_TEXT =
  "Welcome, everyone. I am glad to have you in this course.";
export const LOCKED_LECTURE_PATH =
  "/lecture/medical-biochemistry-01?courseId=medical-biochemistry";

export function getLecturePath(lectureId = LECTURE_ID, positionSec?: number) {
  const position =
    positionSec === undefined ? "" : `&positionSec=${positionSec}`;
  return `/lecture/${lectureId}?courseId=${COURSE_ID}${position}`;
}

export async function enrolInDemoCourse({ api }: Account) {
  await readData(api.POST("/enrolments", { body: { courseId: COURSE_ID } }));
}

export async function fetchLectureProgress({ api }: Account) {
  const { items } = await readData(api.GET("/progress"));
  return items.find((row) => row.lectureId === LECTURE_ID);
}

export async function fetchNotes({ api }: Account) {
  const { items } = await readData(api.GET("/notes"));
  return items.filter((note) => !note.deleted);
}

export async function createNotes(
  { api }: Account,
  notes: { positionSec: number; text: string; lectureId?: string }[],
) {
  const items = notes.map((note, index) => ({
    id: `note-${index}`,
    courseId: COURSE_ID,
    lectureId: LECTURE_ID,
    updatedAt: "2026-01-01T00:00:00Z",
    deleted: false,
    ...note,
  }));
  await readData(api.PUT("/notes", { body: { items } }));
}
