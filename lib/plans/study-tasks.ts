import type { LocalDate } from "@/lib/calendar/local-date";
import type { Lecture } from "@/lib/catalogue/course";

import {
  getRemainingSec,
  isCompleted,
  isPlayable,
  type LectureEntry,
  type PlanEntry,
  type ProgressBaseline,
} from "./entries";
import type { StudyPlan } from "./plan";
import type { Exam, Schedule, Task } from "./schedule";

export const SAVED_DAY_COUNT = 3;

export type BaselinesByLectureId = Record<string, ProgressBaseline | undefined>;
export type StudyTask = LectureEntry & Task;
export type ExamPlan = StudyPlan & Exam;

export const UNWATCHED: ProgressBaseline = { positionSec: 0, completed: false };

export function hasExam(plan: StudyPlan): plan is ExamPlan {
  return plan.examDate !== null;
}

/** The plans whose exam is today or later, nearest first. */
export function selectUpcomingExams(
  plans: StudyPlan[],
  today: LocalDate,
): ExamPlan[] {
  return plans
    .filter(hasExam)
    .filter(({ examDate }) => examDate >= today)
    .sort((first, second) => first.examDate.localeCompare(second.examDate));
}

/** What was unfinished when the day began, so that watching does not change today's list. */
export function selectStudyTasks(
  entries: PlanEntry[],
  baselines: BaselinesByLectureId,
): StudyTask[] {
  return entries.filter(isPlayable).flatMap((entry) => {
    const progress = baselines[entry.lectureId] ?? entry.progress;
    if (progress?.completed) return [];
    return {
      ...entry,
      remainingSec: getRemainingSec(entry.lecture, progress),
      isFinishedToday: isCompleted(entry),
    };
  });
}

/** The unfinished lectures of the next SAVED_DAY_COUNT study days. */
export function selectLecturesToSave({ days }: Schedule<StudyTask>): Lecture[] {
  return days
    .slice(0, SAVED_DAY_COUNT)
    .flatMap(({ tasks }) => tasks)
    .filter((task) => !task.isFinishedToday)
    .map(({ lecture }) => lecture);
}

/** At most `maxCount` consecutive tasks, among them the first unfinished one. */
export function selectVisibleTasks(
  tasks: StudyTask[],
  maxCount: number,
): StudyTask[] {
  const nextIndex = tasks.findIndex((task) => !task.isFinishedToday);
  const startIndex = Math.max(nextIndex + 1 - maxCount, 0);
  return tasks.slice(startIndex, startIndex + maxCount);
}
