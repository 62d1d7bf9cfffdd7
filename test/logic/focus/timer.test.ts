import * as fc from "fast-check";

import { DEFAULT_SETTINGS, type PomodoroSettings } from "@/lib/focus/settings";
import {
  getElapsedMs,
  INITIAL_TIMER,
  listPhaseEnds,
  type PomodoroSession,
  type TimerAction,
  transitionTimer,
} from "@/lib/focus/timer";

/** An action, or a number of seconds that pass without a tick. */
type Step = "start" | "pause" | "resume" | "skip" | "stop" | "tick" | number;

const START_MS = Date.UTC(2027, 2, 1, 9);
const SECONDS_PER_MINUTE = 60;

function runSteps(
  steps: Step[],
  settings: PomodoroSettings = DEFAULT_SETTINGS,
) {
  let timer = INITIAL_TIMER;
  let nowMs = START_MS;
  const sessions: PomodoroSession[] = [];
  for (const [index, step] of [...steps, "tick" as const].entries()) {
    if (typeof step === "number") {
      nowMs += Math.round(step * 1000);
      continue;
    }
    const action: TimerAction =
      step === "start"
        ? { type: step, id: `step-${index}`, durationMin: settings.focusMin }
        : { type: step };
    const transition = transitionTimer(timer, action, settings, nowMs);
    timer = transition.timer;
    sessions.push(...transition.sessions);
  }
  return { timer, sessions, nowMs };
}

describe("phases", () => {
  it("starts a short break when a focus ends", () => {
    expect(runSteps(["start", 25 * SECONDS_PER_MINUTE]).timer.run?.phase).toBe(
      "short",
    );
  });

  it("records one focus and one break when a day passes without a tick", () => {
    const { timer, sessions } = runSteps([
      "start",
      24 * 60 * SECONDS_PER_MINUTE,
    ]);

    expect(timer.run).toBeNull();
    expect(sessions).toMatchObject([
      { phase: "focus", endedAt: "2027-03-01T09:25:00.000Z", completed: true },
      { phase: "short", endedAt: "2027-03-01T09:30:00.000Z", completed: true },
    ]);
  });

  it("takes a long break after every fourth focus", () => {
    const steps = Array<Step[]>(8)
      .fill(["start", 60 * SECONDS_PER_MINUTE])
      .flat();

    const breaks = runSteps(steps)
      .sessions.map(({ phase }) => phase)
      .filter((phase) => phase !== "focus");

    const cycle = ["short", "short", "short", "long"];
    expect(breaks).toEqual([...cycle, ...cycle]);
  });

  it("does not end while paused", () => {
    const { timer, nowMs } = runSteps([
      "start",
      10,
      "pause",
      600 * SECONDS_PER_MINUTE,
    ]);

    expect(getElapsedMs(timer.run!, nowMs)).toBe(10_000);
  });

  it("goes to the break when a focus is skipped", () => {
    expect(runSteps(["start", "skip"]).timer.run?.phase).toBe("short");
  });

  it("waits for the student when a break is skipped", () => {
    expect(runSteps(["start", "skip", "skip"]).timer.run).toBeNull();
  });

  it("restarts the cycle on stop", () => {
    expect(runSteps(["start", 25 * SECONDS_PER_MINUTE, "stop"]).timer).toEqual(
      INITIAL_TIMER,
    );
  });

  it("ignores a second start", () => {
    expect(runSteps(["start", 5, "start"]).timer.run?.id).toBe("step-0");
  });

  it("does not lengthen a focus when the clock is set back", () => {
    const { timer, nowMs } = runSteps(["start", -60 * SECONDS_PER_MINUTE]);

    expect(listPhaseEnds(timer, DEFAULT_SETTINGS)[0].timeMs).toBe(
      nowMs + 25 * 60_000,
    );
  });
});

describe("records", () => {
  it.each(["stop", "skip"] as const)(
    "drops a focus of 59 s on %s",
    (action) => {
      expect(runSteps(["start", 59, action]).sessions).toEqual([]);
    },
  );

  it.each(["stop", "skip"] as const)(
    "keeps a focus of 60 s as incomplete on %s",
    (action) => {
      expect(runSteps(["start", 60, action]).sessions).toMatchObject([
        { durationSec: 60, completed: false },
      ]);
    },
  );

  it("starts a record before its end after the clock was set back", () => {
    const steps: Step[] = [
      "start",
      120,
      "pause",
      -60 * SECONDS_PER_MINUTE,
      "stop",
    ];

    const [{ startedAt, endedAt }] = runSteps(steps).sessions;

    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(120_000);
  });
});

describe("any sequence of actions and clock advances", () => {
  const stepsArbitrary = fc.array(
    fc.oneof(
      fc.constantFrom<Step>("start", "pause", "resume", "skip", "stop", "tick"),
      fc.constant<Step>("start"),
      fc.integer({ min: 0, max: 120_000 }).map((ms) => ms / 1000),
      fc
        .integer({ min: 0, max: 120 })
        .map((minutes) => minutes * SECONDS_PER_MINUTE),
    ),
    { maxLength: 60, size: "max" },
  );
  const settingsArbitrary = fc.record({
    focusMin: fc.integer({ min: 1, max: 90 }),
    shortMin: fc.integer({ min: 1, max: 30 }),
    longMin: fc.integer({ min: 5, max: 60 }),
    cyclesBeforeLong: fc.integer({ min: 2, max: 8 }),
  });

  function assertProperty(
    check: (steps: Step[], settings: PomodoroSettings) => void,
  ) {
    fc.assert(fc.property(stepsArbitrary, settingsArbitrary, check), {
      seed: 2027,
      numRuns: 500,
    });
  }

  it("never counts more time than elapsed", () => {
    assertProperty((steps, settings) => {
      const { sessions, nowMs } = runSteps(steps, settings);

      const countedSec = sessions.reduce((sum, s) => sum + s.durationSec, 0);
      expect(countedSec * 1000).toBeLessThanOrEqual(nowMs - START_MS);
    });
  });

  it("never records a phase twice", () => {
    assertProperty((steps, settings) => {
      const ids = runSteps(steps, settings).sessions.map(({ id }) => id);

      expect(new Set(ids).size).toBe(ids.length);
    });
  });

  it("records no focus that the student did not start", () => {
    assertProperty((steps, settings) => {
      const startIds = steps.flatMap((step, index) =>
        step === "start" ? `step-${index}` : [],
      );

      const focusIds = runSteps(steps, settings)
        .sessions.filter(({ phase }) => phase === "focus")
        .map(({ id }) => id);

      expect(startIds).toEqual(expect.arrayContaining(focusIds));
    });
  });

  it("gives the same result whether or not the app was open", () => {
    assertProperty((steps, settings) => {
      const foregroundSteps = steps.flatMap((step): Step[] => [step, "tick"]);
      // Padded alike, because a focus takes its id from the index of its step.
      const backgroundSteps = steps.flatMap((step): Step[] => [step, 0]);

      expect(runSteps(backgroundSteps, settings)).toEqual(
        runSteps(foregroundSteps, settings),
      );
    });
  });
});
