import { getLocalDate } from "@/lib/calendar/local-date";
import { EMPTY_HISTORY, mergeSessions } from "@/lib/focus/history";
import { DEFAULT_SETTINGS } from "@/lib/focus/settings";
import {
  computeBars,
  computeCourseTotals,
  computeStreak,
  computeTotal,
} from "@/lib/focus/statistics";
import {
  INITIAL_TIMER,
  type PomodoroSession,
  transitionTimer,
} from "@/lib/focus/timer";
import {
  createHistorySessions,
  createSession,
} from "@/test/support/focus/sessions";
import { setTimeZone } from "@/test/support/focus/time-zone";

// A Wednesday.
const TODAY = "2027-03-03";

function createHistory(...sessions: PomodoroSession[]) {
  return mergeSessions(EMPTY_HISTORY, sessions, TODAY);
}

function completeFocus(startedAt: string) {
  const startMs = Date.parse(startedAt);
  const { timer } = transitionTimer(
    INITIAL_TIMER,
    { type: "start", id: startedAt, durationMin: 25 },
    DEFAULT_SETTINGS,
    startMs,
  );
  const endMs = startMs + 25 * 60_000;
  return transitionTimer(timer, { type: "tick" }, DEFAULT_SETTINGS, endMs)
    .sessions;
}

/** The streak as of the last of `startTimes`. */
function computeStreakAfter(...startTimes: string[]) {
  const history = createHistory(...startTimes.flatMap(completeFocus));
  return computeStreak(history, getLocalDate(Date.parse(startTimes.at(-1)!)));
}

describe("streak", () => {
  it("is 2 in Riyadh after Monday 20:00 and Tuesday 01:00", () => {
    setTimeZone("Asia/Riyadh");

    expect(
      computeStreakAfter("2027-03-01T20:00+03:00", "2027-03-02T01:00+03:00"),
    ).toBe(2);
  });

  it("is 3 in Cairo across the clock change of October 2027", () => {
    setTimeZone("Africa/Cairo");

    expect(
      computeStreakAfter(
        "2027-10-27T00:10+03:00",
        "2027-10-28T23:20+02:00",
        "2027-10-29T23:20+02:00",
      ),
    ).toBe(3);
  });

  it("stands until today ends", () => {
    const history = createHistory(
      createSession("2027-03-01"),
      createSession("2027-03-02"),
    );

    expect(computeStreak(history, TODAY)).toBe(2);
  });

  it("ends after a day without a focus", () => {
    expect(
      computeStreak(createHistory(createSession("2027-03-01")), TODAY),
    ).toBe(0);
  });

  it("ignores an incomplete focus", () => {
    const history = createHistory(
      createSession(TODAY, 0, { completed: false }),
    );

    expect(computeStreak(history, TODAY)).toBe(0);
  });

  it("reaches back past the charted weeks", () => {
    const history = createHistory(...createHistorySessions(TODAY, 400, 400));

    expect(computeStreak(history, TODAY)).toBe(400);
  });
});

describe("totals", () => {
  it("counts incomplete focus time and no breaks", () => {
    const history = createHistory(
      createSession(TODAY, 0),
      createSession(TODAY, 1, { completed: false, durationSec: 90 }),
      createSession(TODAY, 2, { phase: "short", durationSec: 300 }),
    );

    expect(computeTotal(history, TODAY, TODAY).durationSec).toBe(1590);
  });

  it("counts a session that arrives twice once", () => {
    const session = createSession(TODAY);

    const history = mergeSessions(createHistory(session), [session]);

    expect(computeTotal(history, TODAY, TODAY).durationSec).toBe(1500);
  });

  it("has a daily bar for each of the last seven days", () => {
    const history = createHistory(
      ...["2027-02-24", "2027-02-25", TODAY].map((date) => createSession(date)),
    );

    const bars = computeBars(history, "daily", TODAY, 0);

    expect(bars.map((bar) => bar.durationSec)).toEqual([
      1500, 0, 0, 0, 0, 0, 1500,
    ]);
  });

  it.each([
    [6, "2027-02-27"],
    [1, "2027-03-01"],
    [3, TODAY],
  ])("starts a week on the device's first weekday %i", (weekday, expected) => {
    const bars = computeBars(EMPTY_HISTORY, "weekly", TODAY, weekday);

    expect(bars.at(-1)?.firstDate).toBe(expected);
  });

  it("keeps every session of the oldest weekly bar", () => {
    const history = createHistory(...createHistorySessions(TODAY, 100, 100));

    // With weeks from Thursday, today is the last day of its week.
    const [oldestBar] = computeBars(history, "weekly", TODAY, 4);

    expect(oldestBar.sessions).toHaveLength(7);
  });

  it("orders courses by their time", () => {
    const sessions = ["physics", null, null].map((courseId, index) =>
      createSession(TODAY, index, { courseId }),
    );

    expect(computeCourseTotals(sessions)).toEqual([
      { courseId: null, durationSec: 3000 },
      { courseId: "physics", durationSec: 1500 },
    ]);
  });
});

it("stores as many sessions after five years as after ten weeks", () => {
  const countStoredSessions = (dayCount: number) =>
    Object.keys(
      createHistory(...createHistorySessions(TODAY, dayCount, dayCount * 10))
        .sessionsById,
    ).length;

  expect(countStoredSessions(1826)).toBe(countStoredSessions(70));
});
