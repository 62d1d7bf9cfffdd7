import {
  countDaysBetween,
  getWeekday,
  type LocalDate,
  shiftDate,
} from "@/lib/calendar/local-date";
import { type IsoWeekday, toIsoWeekday } from "@/lib/calendar/weekday";

export interface Exam {
  examDate: LocalDate;
  studyWeekdays: IsoWeekday[];
}

export interface Task {
  /** As it was when today began. */
  remainingSec: number;
  isFinishedToday: boolean;
}

export interface StudyDay<Item> {
  date: LocalDate;
  tasks: Item[];
  durationSec: number;
}

export type ScheduleStatus =
  "scheduled" | "examPassed" | "examToday" | "noTasks" | "noStudyDays";

export interface Schedule<Item> {
  status: ScheduleStatus;
  /** The days that have tasks, earliest first. Empty unless `status` is "scheduled". */
  days: StudyDay<Item>[];
}

/** From `today` to the day before the exam. */
function listStudyDates(
  { examDate, studyWeekdays }: Exam,
  today: LocalDate,
): LocalDate[] {
  return Array.from({ length: countDaysBetween(today, examDate) }, (_, index) =>
    shiftDate(today, index),
  ).filter((date) => studyWeekdays.includes(toIsoWeekday(getWeekday(date))));
}

function sumRemainingSec(tasks: Task[]): number {
  return tasks.reduce((totalSec, task) => totalSec + task.remainingSec, 0);
}

/** The number of leading tasks whose total is nearest to `targetSec`, and at least 1. */
function countTasksForTarget(tasks: Task[], targetSec: number): number {
  let totalSec = 0;
  let taskCount = 0;
  for (const { remainingSec } of tasks) {
    if (taskCount > 0 && totalSec + remainingSec / 2 > targetSec) break;
    totalSec += remainingSec;
    taskCount += 1;
  }
  return taskCount;
}

/**
 * Each day takes whole tasks up to an even share of what the earlier days left.
 * A day therefore depends on no earlier one, and following the schedule never changes it.
 */
function distributeTasks<Item extends Task>(
  tasks: Item[],
  dates: LocalDate[],
): StudyDay<Item>[] {
  const pendingTasks = [...tasks];
  const days: StudyDay<Item>[] = [];
  for (const [index, date] of dates.entries()) {
    if (pendingTasks.length === 0) break;
    const targetSec = sumRemainingSec(pendingTasks) / (dates.length - index);
    const dayTasks = pendingTasks.splice(
      0,
      countTasksForTarget(pendingTasks, targetSec),
    );
    days.push({
      date,
      tasks: dayTasks,
      durationSec: sumRemainingSec(dayTasks),
    });
  }
  return days;
}

export function buildSchedule<Item extends Task>(
  tasks: Item[],
  exam: Exam,
  today: LocalDate,
): Schedule<Item> {
  if (exam.examDate < today) return { status: "examPassed", days: [] };
  if (exam.examDate === today) return { status: "examToday", days: [] };

  // Today's share counts the tasks finished today, so it stays as it is. The later days omit them.
  const dates = listStudyDates(exam, today);
  const currentDay = distributeTasks(tasks, dates).find(
    ({ date }) => date === today,
  );
  const laterTasks = tasks
    .slice(currentDay?.tasks.length ?? 0)
    .filter((task) => !task.isFinishedToday);
  const laterDays = distributeTasks(
    laterTasks,
    dates.filter((date) => date > today),
  );
  const days = currentDay ? [currentDay, ...laterDays] : laterDays;

  if (days.length > 0) return { status: "scheduled", days };
  return { status: laterTasks.length > 0 ? "noStudyDays" : "noTasks", days };
}

export function getAverageDurationSec(days: StudyDay<Task>[]): number {
  return sumRemainingSec(days.flatMap(({ tasks }) => tasks)) / days.length;
}
