import { type LocalDate, shiftDate } from "@/lib/calendar/local-date";

import type { PomodoroSession } from "./timer";

export type FocusSession = Pick<
  PomodoroSession,
  "id" | "courseId" | "endedAt" | "localDate" | "durationSec" | "completed"
>;

/**
 * What the statistics need. The server keeps every session; the device keeps
 * one date for each older day, so that launches and saves stay fast.
 */
export interface FocusHistory {
  /** The focus sessions of the charted weeks. */
  sessionsById: Record<string, FocusSession>;
  /** Every day with a completed focus, in no particular order. */
  completedDates: LocalDate[];
}

export const CHARTED_WEEK_COUNT = 7;
export const EMPTY_HISTORY: FocusHistory = {
  sessionsById: {},
  completedDates: [],
};

/** Idempotent. With `today`, it also drops the sessions that no chart shows any more. */
export function mergeSessions(
  history: FocusHistory,
  sessions: PomodoroSession[],
  today?: LocalDate,
): FocusHistory {
  const oldestDate = today ? shiftDate(today, -7 * CHARTED_WEEK_COUNT) : "";
  const sessionsById = Object.fromEntries(
    Object.entries(history.sessionsById).filter(
      ([, session]) => session.localDate >= oldestDate,
    ),
  );
  const completedDates = new Set(history.completedDates);

  for (const session of sessions) {
    if (session.phase !== "focus") continue;
    const { id, courseId, endedAt, localDate, durationSec, completed } =
      session;
    if (completed) completedDates.add(localDate);
    if (localDate < oldestDate) continue;
    sessionsById[id] = {
      id,
      courseId,
      endedAt,
      localDate,
      durationSec,
      completed,
    };
  }
  return { sessionsById, completedDates: [...completedDates] };
}

export function isHistoryEmpty(history: FocusHistory): boolean {
  return (
    history.completedDates.length === 0 &&
    Object.keys(history.sessionsById).length === 0
  );
}
