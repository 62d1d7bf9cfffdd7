import type { Page } from "@/lib/api/pagination";
import { splitSearchTerms } from "@/lib/i18n/search-text";
import {
  buildMatch,
  findCueRanges,
  type TranscriptMatch,
} from "@/lib/transcripts/search";
import type { SavedTranscripts } from "@/store/saved-transcripts";

export interface SavedSearchRequest {
  /** The lectures to search, in the order of the result. */
  lectureIds: string[];
  query: string;
  cursor: string | null;
}

/** A page ends with the lecture in which it reaches this many matches. */
const MIN_PAGE_SIZE = 50;

function searchLecture(
  saved: SavedTranscripts,
  lectureId: string,
  terms: string[],
): TranscriptMatch[] {
  const ranges = saved
    .readSearchTexts(lectureId)
    .map((searchText) => findCueRanges(searchText, terms));
  // Parsing the cues takes far longer than searching their text.
  if (ranges.flat().length === 0) return [];
  return (saved.read(lectureId) ?? []).flatMap((transcript, index) =>
    ranges[index].map((range) => buildMatch(lectureId, transcript, range)),
  );
}

export function searchSavedTranscripts(
  saved: SavedTranscripts,
  { lectureIds, query, cursor }: SavedSearchRequest,
): Page<TranscriptMatch> {
  const terms = splitSearchTerms(query);
  const items: TranscriptMatch[] = [];
  let index = Number(cursor ?? 0);
  while (index < lectureIds.length && items.length < MIN_PAGE_SIZE)
    items.push(...searchLecture(saved, lectureIds[index++], terms));
  return { items, nextCursor: index < lectureIds.length ? `${index}` : null };
}
