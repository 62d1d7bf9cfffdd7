import { normalizeDigits } from "@/lib/format/digits";

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

const DEFINITE_ARTICLE = /^ال(?=..)/;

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

/** The substrings that a matching text contains, as the server derives them. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => word.replace(DEFINITE_ARTICLE, ""));
}

/** The trimmed `text`, if it is long enough to search for. */
export function parseSearchQuery(text: string): string | undefined {
  const query = text.trim();
  return [...query].length >= MIN_QUERY_LENGTH ? query : undefined;
}
