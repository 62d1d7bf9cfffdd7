import {
  getEpochDay,
  getWeekday,
  type LocalDate,
  shiftDate,
} from "@/lib/calendar/local-date";

import {
  CHARTED_WEEK_COUNT,
  type FocusHistory,
  type FocusSession,
} from "./history";

export type ChartPeriod = "daily" | "weekly";

export interface FocusTotal {
  firstDate: LocalDate;
  lastDate: LocalDate;
  durationSec: number;
  sessions: FocusSession[];
}

export interface CourseTotal {
  courseId: string | null;
  durationSec: number;
}

const CHARTED_DAY_COUNT = 7;

function sumSessions(
  allSessions: FocusSession[],
  firstDate: LocalDate,
  lastDate: LocalDate,
): FocusTotal {
  const sessions = allSessions.filter(
    ({ localDate }) => localDate >= firstDate && localDate <= lastDate,
  );
  const durationSec = sessions.reduce((sum, item) => sum + item.durationSec, 0);
  return { firstDate, lastDate, durationSec, sessions };
}

/** Both dates are included. */
export function computeTotal(
  history: FocusHistory,
  firstDate: LocalDate,
  lastDate: LocalDate,
): FocusTotal {
  return sumSessions(Object.values(history.sessionsById), firstDate, lastDate);
}

/** Oldest first; the last bar contains `today`. `firstWeekday` is 0 for Sunday. */
export function computeBars(
  history: FocusHistory,
  period: ChartPeriod,
  today: LocalDate,
  firstWeekday: number,
): FocusTotal[] {
  const sessions = Object.values(history.sessionsById);
  const weekStart = shiftDate(
    today,
    -((getWeekday(today) - firstWeekday + 7) % 7),
  );
  const { barCount, daysPerBar, lastBarStart } =
    period === "daily"
      ? { barCount: CHARTED_DAY_COUNT, daysPerBar: 1, lastBarStart: today }
      : {
          barCount: CHARTED_WEEK_COUNT,
          daysPerBar: 7,
          lastBarStart: weekStart,
        };

  return Array.from({ length: barCount }, (_, index) => {
    const start = shiftDate(lastBarStart, (index + 1 - barCount) * daysPerBar);
    return sumSessions(sessions, start, shiftDate(start, daysPerBar - 1));
  });
}

/** Consecutive days with a completed focus. Yesterday's streak stands until today ends. */
export function computeStreak(history: FocusHistory, today: LocalDate): number {
  const days = new Set(history.completedDates.map(getEpochDay));
  const currentDay = getEpochDay(today);
  const lastDay = days.has(currentDay) ? currentDay : currentDay - 1;
  let dayCount = 0;
  while (days.has(lastDay - dayCount)) dayCount += 1;
  return dayCount;
}

/** The largest total comes first. */
export function computeCourseTotals(sessions: FocusSession[]): CourseTotal[] {
  const totals = new Map<string | null, number>();
  for (const { courseId, durationSec } of sessions) {
    totals.set(courseId, (totals.get(courseId) ?? 0) + durationSec);
  }
  return [...totals]
    .map(([courseId, durationSec]) => ({ courseId, durationSec }))
    .sort((first, second) => second.durationSec - first.durationSec);
}

export function listLatestSessions(
  sessions: FocusSession[],
  maxCount: number,
): FocusSession[] {
  return [...sessions]
    .sort(
      (first, second) => Date.parse(second.endedAt) - Date.parse(first.endedAt),
    )
    .slice(0, maxCount);
}
