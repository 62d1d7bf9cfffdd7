import type { Schemas } from "@/lib/api/types";
import { normalizeSearchText } from "@/lib/i18n/search-text";

import type { Cue, Transcript } from "./transcript";

export type TranscriptMatch = Schemas["TranscriptMatch"];

export interface IndexedTranscript extends Transcript {
  cues: (Cue & { searchText: string })[];
}

/** Normalising takes far longer than matching, so it is done once, before saving. */
export function indexTranscript({
  language,
  cues,
}: Transcript): IndexedTranscript {
  return {
    language,
    cues: cues.map((cue) => ({
      ...cue,
      searchText: normalizeSearchText(cue.text),
    })),
  };
}

/** Returns the cues that contain every term, by time. */
export function findMatches(
  lectureId: string,
  transcripts: IndexedTranscript[],
  terms: string[],
): TranscriptMatch[] {
  if (terms.length === 0) return [];
  return transcripts
    .flatMap(({ language, cues }) =>
      cues
        .filter(({ searchText }) =>
          terms.every((term) => searchText.includes(term)),
        )
        .map(({ startMs, text }) => ({ lectureId, language, startMs, text })),
    )
    .sort((first, second) => first.startMs - second.startMs);
}

/** Marks whole words: styling part of an Arabic word would break its joining. */
export function markMatchingWords(
  text: string,
  terms: string[],
): { text: string; isMatch: boolean }[] {
  return text.split(/(\s+)/).map((word) => {
    const normalizedWord = normalizeSearchText(word);
    return {
      text: word,
      isMatch: terms.some((term) => normalizedWord.includes(term)),
    };
  });
}
