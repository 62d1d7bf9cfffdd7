import type { Schemas } from "@/lib/api/types";
import { normalizeDigits } from "@/lib/format/digits";

export const SETTING_NAMES = [
  "focusMin",
  "shortMin",
  "longMin",
  "cyclesBeforeLong",
] as const;

export type SettingName = (typeof SETTING_NAMES)[number];
export type SettingsRecord = Schemas["PomodoroSettingsItem"];
export type PomodoroSettings = Pick<SettingsRecord, SettingName>;

interface SettingRange {
  min: number;
  max: number;
  step: number;
  unit: "minutes" | "cycles";
}

/** An account has one settings record, so every device writes the same id. */
export const SETTINGS_ID = "default";
export const TRIAL_FOCUS_MIN = 1;

export const DEFAULT_SETTINGS: PomodoroSettings = {
  focusMin: 25,
  shortMin: 5,
  longMin: 15,
  cyclesBeforeLong: 4,
};

export const SETTING_RANGES: Record<SettingName, SettingRange> = {
  focusMin: { min: 5, max: 90, step: 5, unit: "minutes" },
  shortMin: { min: 1, max: 30, step: 1, unit: "minutes" },
  longMin: { min: 5, max: 60, step: 5, unit: "minutes" },
  cyclesBeforeLong: { min: 2, max: 8, step: 1, unit: "cycles" },
};

/** Reads a whole number in any digits; any other `text` gives NaN. */
export function parseSetting(text: string): number {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function isSettingInRange(name: SettingName, value: number): boolean {
  const { min, max } = SETTING_RANGES[name];
  return value >= min && value <= max;
}

/** The nearest multiple of `step` that lies beyond `value` in `direction`. */
export function stepValue(
  value: number,
  step: number,
  direction: 1 | -1,
): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  return (round(value / step) + direction) * step;
}

export function stepSetting(
  name: SettingName,
  text: string,
  direction: 1 | -1,
): number {
  const { min, max, step } = SETTING_RANGES[name];
  const value = stepValue(parseSetting(text) || 0, step, direction);
  return Math.min(Math.max(value, min), max);
}

export function selectSettings(state: {
  recordsById: Record<string, SettingsRecord | undefined>;
}): PomodoroSettings {
  return state.recordsById[SETTINGS_ID] ?? DEFAULT_SETTINGS;
}

export function mapSettings<Input, Output>(
  values: Record<SettingName, Input>,
  convert: (value: Input) => Output,
): Record<SettingName, Output> {
  return {
    focusMin: convert(values.focusMin),
    shortMin: convert(values.shortMin),
    longMin: convert(values.longMin),
    cyclesBeforeLong: convert(values.cyclesBeforeLong),
  };
}
