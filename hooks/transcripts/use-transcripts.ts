import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { usePlayerSettings } from "@/hooks/player/use-playback";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { type Course, hasCourseAccess } from "@/lib/catalogue/course";
import {
  selectTranscript,
  type Transcript,
} from "@/lib/transcripts/transcript";

// Each foreground and reconnect would otherwise download them again.
const STALE_TIME_MS = 24 * 60 * 60 * 1000;

export interface LectureTranscripts {
  query: UseQueryResult<Transcript[]>;
  /** The one in the user's language, or in the other if that is missing. */
  transcript: Transcript | undefined;
}

export function useTranscripts(
  course: Course,
  lectureId: string,
  isEnabled = true,
): LectureTranscripts {
  const { transcripts } = useAccount();
  const { language } = useFormat();
  const chosenLanguage = usePlayerSettings((state) => state.transcriptLanguage);
  const query = useQuery({
    queryKey: ["transcripts", lectureId],
    queryFn: () => transcripts.fetch(lectureId),
    enabled: isEnabled && hasCourseAccess(course),
    staleTime: STALE_TIME_MS,
    initialData: () => transcripts.getSaved(lectureId),
    initialDataUpdatedAt: 0,
    // Too large for the stored cache; those of saved lectures are stored separately.
    meta: { persist: false },
    gcTime: 0,
  });

  return {
    query,
    transcript: selectTranscript(query.data ?? [], chosenLanguage ?? language),
  };
}
