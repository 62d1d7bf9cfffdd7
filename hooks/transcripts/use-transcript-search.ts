import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { useAccount } from "@/hooks/use-account";
import { useIsOffline } from "@/hooks/use-is-offline";
import { readData } from "@/lib/api/client";
import type { Page } from "@/lib/api/pagination";
import type { Course } from "@/lib/catalogue/course";
import type { TranscriptMatch } from "@/lib/transcripts/search";
import { getPagedQuery } from "@/services/paged-query";

/** Searches on the server, or offline in the transcripts of saved lectures. */
export function useTranscriptSearch(course: Course, query: string) {
  const { api, transcripts } = useAccount();
  const isOffline = useIsOffline();

  async function fetchMatches(
    cursor: string | null,
  ): Promise<Page<TranscriptMatch>> {
    if (isOffline) {
      const lectureIds = course.lectures.map(({ id }) => id);
      return transcripts.searchSaved({ lectureIds, query, cursor });
    }
    return readData(
      api.GET("/courses/{id}/transcripts/search", {
        params: { path: { id: course.id }, query: { query, cursor } },
      }),
    );
  }

  return useInfiniteQuery({
    ...getPagedQuery(
      ["transcriptSearch", course.id, query, isOffline],
      fetchMatches,
    ),
    placeholderData: keepPreviousData,
    meta: { persist: false },
    gcTime: 0,
  });
}
