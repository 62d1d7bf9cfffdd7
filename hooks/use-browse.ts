import { useState } from "react";

import { parseSearchQuery } from "@/lib/i18n/search-text";
import type { CourseFilter } from "@/services/catalogue/queries";

import { useAndroidBack } from "./use-android-back";
import { useDebouncedValue } from "./use-debounced-value";

const SEARCH_DEBOUNCE_MS = 300;

export type CourseRefinement = Pick<CourseFilter, "free" | "language">;

interface BrowseState {
  searchText: string;
  setSearchText(text: string): void;
  /** The debounced `searchText`, while it is long enough to search for. */
  query: string | undefined;
  isQueryTooShort: boolean;
  /** The ids of the open university, college and major. */
  path: string[];
  openPath(path: string[]): void;
  refinement: CourseRefinement;
  setRefinement(refinement: CourseRefinement): void;
}

export function useBrowse(): BrowseState {
  const [searchText, setSearchText] = useState("");
  const [path, setPath] = useState<string[]>([]);
  const [refinement, setRefinement] = useState<CourseRefinement>({});
  const typedQuery = parseSearchQuery(searchText);
  const debouncedQuery = useDebouncedValue(typedQuery, SEARCH_DEBOUNCE_MS);

  function openPath(nextPath: string[]): void {
    setSearchText("");
    setRefinement({});
    setPath(nextPath);
  }

  useAndroidBack(searchText !== "" || path.length > 0, () =>
    openPath(searchText === "" ? path.slice(0, -1) : path),
  );

  return {
    searchText,
    setSearchText,
    // Clearing the field ends the search without the delay.
    query: typedQuery && debouncedQuery,
    isQueryTooShort: searchText.trim() !== "" && !typedQuery,
    path,
    openPath,
    refinement,
    setRefinement,
  };
}
