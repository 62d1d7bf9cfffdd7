import { readData } from "@/lib/api/client";
import { shiftDate } from "@/lib/calendar/local-date";
import type { SessionRecord } from "@/lib/focus/timer";

import type { Account } from "../server/account";

const BATCH_SIZE = 200;

/** A completed 25-minute focus that starts `index` half hours after 05:00 UTC on `localDate`. */
export function createSession(
  localDate: string,
  index = 0,
  fields: Partial<SessionRecord> = {},
): SessionRecord {
  const durationSec = fields.durationSec ?? 1500;
  const startedAtMs = Date.parse(`${localDate}T05:00Z`) + index * 1_800_000;
  const endedAt = new Date(startedAtMs + durationSec * 1000).toISOString();
  return {
    id: `${localDate}-${index}`,
    courseId: null,
    phase: "focus",
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt,
    durationSec,
    localDate,
    completed: true,
    updatedAt: endedAt,
    deleted: false,
    ...fields,
  };
}

/** `sessionCount` sessions spread evenly over the `dayCount` days that end on `lastDate`. */
export function createHistorySessions(
  lastDate: string,
  dayCount: number,
  sessionCount: number,
): SessionRecord[] {
  return Array.from({ length: sessionCount }, (_, index) =>
    createSession(
      shiftDate(lastDate, -(index % dayCount)),
      Math.floor(index / dayCount),
      { courseId: `course-${index % 6}` },
    ),
  );
}

export async function uploadSessions(
  account: Account,
  sessions: SessionRecord[],
) {
  for (let index = 0; index < sessions.length; index += BATCH_SIZE) {
    const items = sessions.slice(index, index + BATCH_SIZE);
    await readData(account.api.PUT("/focus/sessions", { body: { items } }));
  }
}
