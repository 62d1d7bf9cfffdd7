export type DayPeriod = "morning" | "afternoon" | "evening";

// Such a word is half of a compound given name, as in «عبد الله».
const NAME_PREFIX = /^(عبد|[أا]بو|[أا]م|abd|abdul|abdel|abu|umm?)$/i;

/** `hour` is local, from 0 to 23. */
export function getDayPeriod(hour: number): DayPeriod {
  if (hour >= 4 && hour < 12) return "morning";
  return hour >= 12 && hour < 17 ? "afternoon" : "evening";
}

/** Keeps a title such as "Dr." together with the name that follows it. */
export function getGivenName(displayName: string): string {
  const words = displayName.trim().split(/\s+/);
  const nameIndex = words.findIndex(
    (word) => !word.endsWith(".") && !NAME_PREFIX.test(word),
  );
  return (nameIndex < 0 ? words : words.slice(0, nameIndex + 1)).join(" ");
}
