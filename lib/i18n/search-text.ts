import { normalizeDigits } from "@/lib/format/digits";

/** Folds case, diacritics, Arabic letter variants and digits, for matching on the device. */
export function normalizeSearchText(text: string): string {
  return (
    normalizeDigits(text)
      // Decomposition turns the hamza and madda of an alef into marks.
      .normalize("NFKD")
      .replace(/[\p{M}\p{Cf}ـ]/gu, "")
      .replace(/ٱ/g, "ا")
      .replace(/[ىی]/g, "ي")
      .replace(/ة/g, "ه")
      .replace(/ک/g, "ك")
      .toLowerCase()
      .trim()
  );
}
