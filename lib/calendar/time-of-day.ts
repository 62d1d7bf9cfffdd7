/** A wall-clock time as `HH:mm`, which sorts and compares as text. */
export type TimeOfDay = string;

export function joinTimeOfDay(hour: number, minute: number): TimeOfDay {
  return [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
}

export function splitTimeOfDay(timeOfDay: TimeOfDay): {
  hour: number;
  minute: number;
} {
  const [hour, minute] = timeOfDay.split(":").map(Number);
  return { hour, minute };
}

/** For formatting. The date has no clock change, so every time exists on it. */
export function convertTimeOfDayToDate(timeOfDay: TimeOfDay): Date {
  const { hour, minute } = splitTimeOfDay(timeOfDay);
  return new Date(2023, 0, 15, hour, minute);
}
