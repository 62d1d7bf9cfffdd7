import type { Schemas } from "@/lib/api/types";
import { normalizeSearchText } from "@/lib/i18n/search-text";

import type { Transcript } from "./transcript";

export type TranscriptMatch = Schemas["TranscriptMatch"];

/** The indexes of a match's first cue, and of the cue after its last. */
export type CueRange = [start: number, end: number];

/** One normalised line for each cue. Normalising is slow, so it is done once, before saving. */
export function buildSearchText({ cues }: Transcript): string {
  return cues
    .map((cue) => normalizeSearchText(cue.text).replaceAll("\n", " "))
    .join("\n");
}

/**
 * The server's rule: a cue matches if it contains every term. Two consecutive
 * cues match if they do so together and neither does alone.
 */
export function findCueRanges(searchText: string, terms: string[]): CueRange[] {
  const hasEveryTerm = (text: string, nextText = ""): boolean =>
    terms.every((term) => text.includes(term) || nextText.includes(term));
  if (terms.length === 0 || !hasEveryTerm(searchText)) return [];

  const lines = searchText.split("\n");
  const ranges: CueRange[] = [];
  lines.forEach((line, index) => {
    const nextLine = lines[index + 1] ?? "";
    if (!hasEveryTerm(line, nextLine)) return;
    if (hasEveryTerm(line)) ranges.push([index, index + 1]);
    else if (!hasEveryTerm(nextLine)) ranges.push([index, index + 2]);
  });
  return ranges;
}

export function buildMatch(
  lectureId: string,
  { language, cues }: Transcript,
  [start, end]: CueRange,
): TranscriptMatch {
  const text = cues
    .slice(start, end)
    .map((cue) => cue.text)
    .join(" ");
  return { lectureId, language, startMs: cues[start].startMs, text };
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
