import {
  type Course,
  isCourseLocked,
  type Lecture,
} from "@/lib/catalogue/course";
import type {
  LectureProgress,
  ProgressByLectureId,
} from "@/lib/progress/lecture-progress";

import type { PlanItem } from "./plan";

/** `unavailable`: the server no longer offers it. `unloaded`: this device does not have it yet. */
export type MissingStatus = "unavailable" | "unloaded";

export type ProgressBaseline = Pick<
  LectureProgress,
  "positionSec" | "completed"
>;

export interface LectureEntry {
  status: "playable" | "locked";
  lectureId: string;
  course: Course;
  lecture: Lecture;
  progress: LectureProgress | undefined;
}

interface MissingEntry {
  status: MissingStatus;
  lectureId: string;
  lecture?: undefined;
}

/** A plan's item joined with the catalogue and the user's progress. */
export type PlanEntry = LectureEntry | MissingEntry;

export interface PlanSummary {
  lectureCount: number;
  completedCount: number;
  remainingSec: number;
}

export function resolveEntry(
  { lectureId }: PlanItem,
  course: Course | MissingStatus,
  progressByLectureId: ProgressByLectureId,
): PlanEntry {
  if (typeof course === "string") return { status: course, lectureId };
  const lecture = course.lectures.find(({ id }) => id === lectureId);
  if (!lecture) return { status: "unavailable", lectureId };
  return {
    status: isCourseLocked(course) ? "locked" : "playable",
    lectureId,
    course,
    lecture,
    progress: progressByLectureId[lectureId],
  };
}

export function isPlayable(entry: PlanEntry): entry is LectureEntry {
  return entry.status === "playable";
}

export function isCompleted({ progress }: LectureEntry): boolean {
  return progress?.completed ?? false;
}

export function getRemainingSec(
  { durationSec }: Lecture,
  progress: ProgressBaseline | undefined,
): number {
  if (progress?.completed) return 0;
  // A replaced video can be shorter than the stored position.
  return Math.max(durationSec - (progress?.positionSec ?? 0), 0);
}

/** Counts only the lectures that can be played. */
export function summarizeEntries(entries: PlanEntry[]): PlanSummary {
  const playable = entries.filter(isPlayable);
  return {
    lectureCount: playable.length,
    completedCount: playable.filter(isCompleted).length,
    remainingSec: playable.reduce(
      (totalSec, { lecture, progress }) =>
        totalSec + getRemainingSec(lecture, progress),
      0,
    ),
  };
}

/** Each course once, in the order of its first lecture. */
export function listCourses(entries: PlanEntry[]): Course[] {
  return [
    ...new Set(entries.flatMap((entry) => (entry.lecture ? entry.course : []))),
  ];
}

/** The first unfinished lecture or, in a finished plan, the first one. */
export function findStartEntry(entries: PlanEntry[]): LectureEntry | undefined {
  const playable = entries.filter(isPlayable);
  return playable.find((entry) => !isCompleted(entry)) ?? playable.at(0);
}

export function findNextEntry(
  entries: PlanEntry[],
  lectureId: string,
): LectureEntry | undefined {
  const index = entries.findIndex((entry) => entry.lectureId === lectureId);
  return index < 0 ? undefined : entries.slice(index + 1).find(isPlayable);
}
