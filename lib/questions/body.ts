export const MAX_BODY_LENGTH = 2000;

export type BodyError = "empty" | "tooLong";

// The server trims Unicode's White_Space, which differs from `trim` in U+0085 and U+FEFF.
const NON_WHITESPACE = /[^\s\u0085]|\uFEFF/;
// The server refuses NUL and unpaired surrogates, which pasted text can hold.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

function getCodePoints(text: string): string[] {
  const codePoints = Array.from(text.replace(UNSTORABLE_CHARACTERS, ""));
  const isVisible = (codePoint: string): boolean =>
    NON_WHITESPACE.test(codePoint);
  return codePoints.slice(
    codePoints.findIndex(isVisible),
    codePoints.findLastIndex(isVisible) + 1,
  );
}

/** Returns the text that the server stores for what the user typed. */
export function normalizeBody(text: string): string {
  return getCodePoints(text).join("");
}

/** Counts as the server does: in code points, after trimming. */
export function measureBody(text: string): number {
  return getCodePoints(text).length;
}

export function validateBody(text: string): BodyError | null {
  const length = measureBody(text);
  if (length === 0) return "empty";
  return length > MAX_BODY_LENGTH ? "tooLong" : null;
}
