import { millisecondsInMinute } from "date-fns/constants";

import type { Schemas } from "@/lib/api/types";
import { getLocalDate } from "@/lib/calendar/local-date";

import type { PomodoroSettings } from "./settings";

export type SessionRecord = Schemas["PomodoroSessionItem"];
export type PomodoroSession = Omit<SessionRecord, "updatedAt" | "deleted">;
export type Phase = PomodoroSession["phase"];

/** A phase that is running or paused. Its progress follows from these fields and the time. */
export interface PhaseRun {
  /** Becomes the session's id, so recording a run again overwrites the same record. */
  id: string;
  phase: Phase;
  durationMs: number;
  startedAtMs: number;
  /** The time run before `resumedAtMs`. */
  accumulatedMs: number;
  /** Null while paused. */
  resumedAtMs: number | null;
}

export interface Timer {
  /** Null while the timer waits for the student to start a focus. */
  run: PhaseRun | null;
  /** The focus phases that were completed or skipped since the last long break. */
  cycleCount: number;
  courseId: string | null;
}

export type TimerAction =
  | { type: "start"; id: string; durationMin: number }
  | { type: "selectCourse"; courseId: string | null }
  | { type: "pause" | "resume" | "skip" | "stop" | "tick" };

export interface TimerTransition {
  timer: Timer;
  /** The phases that ended and are long enough to record. */
  sessions: PomodoroSession[];
}

export interface PhaseEnd {
  phase: Phase;
  timeMs: number;
  nextRun: PhaseRun | null;
}

export const INITIAL_TIMER: Timer = {
  run: null,
  cycleCount: 0,
  courseId: null,
};

const MIN_RECORDED_MS = millisecondsInMinute;

function createRun(
  id: string,
  phase: Phase,
  durationMin: number,
  startedAtMs: number,
): PhaseRun {
  return {
    id,
    phase,
    durationMs: durationMin * millisecondsInMinute,
    startedAtMs,
    accumulatedMs: 0,
    resumedAtMs: startedAtMs,
  };
}

export function getElapsedMs(run: PhaseRun, nowMs: number): number {
  return run.accumulatedMs + nowMs - (run.resumedAtMs ?? nowMs);
}

function getEndMs(run: PhaseRun, resumedAtMs: number): number {
  return resumedAtMs + run.durationMs - run.accumulatedMs;
}

function recordRun(
  { courseId }: Timer,
  run: PhaseRun,
  endedAtMs: number,
): PomodoroSession[] {
  const elapsedMs = getElapsedMs(run, endedAtMs);
  if (elapsedMs < MIN_RECORDED_MS) return [];
  // The device's clock can be set back during a run.
  const startedAtMs = Math.min(run.startedAtMs, endedAtMs - elapsedMs);
  return [
    {
      id: run.id,
      courseId,
      phase: run.phase,
      startedAt: new Date(startedAtMs).toISOString(),
      endedAt: new Date(endedAtMs).toISOString(),
      durationSec: Math.floor(elapsedMs / 1000),
      localDate: getLocalDate(endedAtMs),
      completed: elapsedMs >= run.durationMs,
    },
  ];
}

/** A break follows a focus by itself; a focus starts only when the student starts it. */
function enterNextPhase(
  timer: Timer,
  run: PhaseRun,
  settings: PomodoroSettings,
  timeMs: number,
): Timer {
  if (run.phase !== "focus") {
    const cycleCount = run.phase === "long" ? 0 : timer.cycleCount;
    return { ...timer, run: null, cycleCount };
  }
  const cycleCount = timer.cycleCount + 1;
  const phase = cycleCount >= settings.cyclesBeforeLong ? "long" : "short";
  const durationMin = settings[`${phase}Min`];
  const nextRun = createRun(`${run.id}-break`, phase, durationMin, timeMs);
  return { ...timer, run: nextRun, cycleCount };
}

/** Ends every phase that was over by `nowMs`, each at its own end time. */
function endElapsedPhases(
  timer: Timer,
  settings: PomodoroSettings,
  nowMs: number,
): TimerTransition {
  const { run } = timer;
  if (!run || run.resumedAtMs === null) return { timer, sessions: [] };
  if (nowMs < run.resumedAtMs) {
    // The clock was set back; without this the countdown would grow by the difference.
    const restartedRun = { ...run, resumedAtMs: nowMs };
    return { timer: { ...timer, run: restartedRun }, sessions: [] };
  }
  const endMs = getEndMs(run, run.resumedAtMs);
  if (nowMs < endMs) return { timer, sessions: [] };

  const nextTimer = enterNextPhase(timer, run, settings, endMs);
  const later = endElapsedPhases(nextTimer, settings, nowMs);
  const sessions = [...recordRun(timer, run, endMs), ...later.sessions];
  return { timer: later.timer, sessions };
}

function applyAction(
  timer: Timer,
  action: TimerAction,
  settings: PomodoroSettings,
  nowMs: number,
): Timer {
  const { run } = timer;
  switch (action.type) {
    case "start": {
      const focusRun = createRun(action.id, "focus", action.durationMin, nowMs);
      return run ? timer : { ...timer, run: focusRun };
    }
    case "pause":
    case "resume": {
      if (!run) return timer;
      const accumulatedMs = getElapsedMs(run, nowMs);
      const resumedAtMs = action.type === "resume" ? nowMs : null;
      return { ...timer, run: { ...run, accumulatedMs, resumedAtMs } };
    }
    case "skip":
      return run ? enterNextPhase(timer, run, settings, nowMs) : timer;
    case "stop":
      return { ...timer, run: null, cycleCount: 0 };
    case "selectCourse":
      return { ...timer, courseId: action.courseId };
    case "tick":
      return timer;
  }
}

/** Brings `timer` up to `nowMs` and applies `action`. A tick within a phase returns `timer` itself. */
export function transitionTimer(
  timer: Timer,
  action: TimerAction,
  settings: PomodoroSettings,
  nowMs: number,
): TimerTransition {
  const { timer: current, sessions } = endElapsedPhases(timer, settings, nowMs);
  const next = applyAction(current, action, settings, nowMs);
  const { run } = current;
  const interrupted =
    run && run.id !== next.run?.id ? recordRun(current, run, nowMs) : [];
  return { timer: next, sessions: [...sessions, ...interrupted] };
}

/** The phase ends that occur if the student does nothing. */
export function listPhaseEnds(
  timer: Timer,
  settings: PomodoroSettings,
): PhaseEnd[] {
  const { run } = timer;
  if (!run || run.resumedAtMs === null) return [];
  const timeMs = getEndMs(run, run.resumedAtMs);
  const next = enterNextPhase(timer, run, settings, timeMs);
  return [
    { phase: run.phase, timeMs, nextRun: next.run },
    ...listPhaseEnds(next, settings),
  ];
}
