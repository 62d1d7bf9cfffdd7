import type { Direction } from "@/constants/preferences";

const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const BIDI_CONTROL = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/;
const ISOLATED_RUN = /\u2068[^\u2069]*\u2069/g;

function getLetterDirection(letter: string): Direction {
  return RIGHT_TO_LEFT_LETTER.test(letter) ? "rtl" : "ltr";
}

/** Returns the direction of the first letter outside an isolate, as the Unicode algorithm does. */
export function detectDirection(text: string): Direction | null {
  const letter = LETTER.exec(text.replace(ISOLATED_RUN, ""))?.[0];
  return letter === undefined ? null : getLetterDirection(letter);
}

/** Wraps `text` in an isolate if it could reorder a sentence that runs in `sentenceDirection`. */
export function isolateText(
  text: string,
  sentenceDirection: Direction,
): string {
  const needsIsolation =
    BIDI_CONTROL.test(text) ||
    [...text].some(
      (character) =>
        LETTER.test(character) &&
        getLetterDirection(character) !== sentenceDirection,
    );
  return needsIsolation
    ? FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
    : text;
}
