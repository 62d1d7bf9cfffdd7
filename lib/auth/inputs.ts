import { normalizeDigits } from "@/lib/format/digits";

export const CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_SEC = 30;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 80;

// Format characters, such as bidi marks, come along when an address is copied from Arabic text.
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const EMAIL_SHAPE = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function normalizeEmail(text: string): string {
  return normalizeDigits(text)
    .replace(FORMAT_CHARACTERS, "")
    .trim()
    .toLowerCase();
}

/** Catches typing mistakes only; the server decides what is deliverable. */
export function isEmailAddress(text: string): boolean {
  return EMAIL_SHAPE.test(normalizeEmail(text));
}

/** Returns the ASCII digits of the code field, whose content changed from `previousCode` to `text`. */
export function extractCode(text: string, previousCode: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, "");
  // Paste and autofill append a whole code to the digits that are already there.
  const isWholeCodeAppended =
    digits.length === previousCode.length + CODE_LENGTH;
  return isWholeCodeAppended
    ? digits.slice(-CODE_LENGTH)
    : digits.slice(0, CODE_LENGTH);
}
