import { detectDirection } from "@/lib/i18n/bidi";

/** Returns two initials, or one in Arabic, where adjacent letters join. Skips titles such as "Dr.". */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const nameWords = words.filter((word) => !word.endsWith("."));
  const letters = (nameWords.length > 0 ? nameWords : words).map(
    (word) => [...word][0] ?? "",
  );
  const hasTwoInitials = letters.length > 1 && detectDirection(name) === "ltr";
  return (
    hasTwoInitials ? letters[0] + letters[letters.length - 1] : letters[0]
  ).toUpperCase();
}
