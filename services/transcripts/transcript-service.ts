import { readData } from "@/lib/api/client";
import { isPermanentRefusal } from "@/lib/api/errors";
import type { Page } from "@/lib/api/pagination";
import type { TranscriptMatch } from "@/lib/transcripts/search";
import type { Transcript } from "@/lib/transcripts/transcript";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import { reportUnexpectedError } from "@/services/background-errors";
import { coalesceCalls } from "@/services/sync/coalesce-calls";
import { createSavedTranscripts } from "@/store/saved-transcripts";

import {
  type SavedSearchRequest,
  searchSavedTranscripts,
} from "./saved-search";

export interface TranscriptService extends AccountService {
  /** Requests a lecture's transcripts, and updates the saved ones if they are kept. */
  fetch(lectureId: string): Promise<Transcript[]>;
  getSaved(lectureId: string): Transcript[] | undefined;
  /** Saves them on the device. A failed request is repeated at each sync. */
  keep(lectureId: string): Promise<void>;
  remove(lectureId: string): void;
  searchSaved(request: SavedSearchRequest): Page<TranscriptMatch>;
  sync(): Promise<void>;
}

export function createTranscriptService({
  adapters,
  api,
  storage,
}: AccountContext): TranscriptService {
  const saved = createSavedTranscripts(storage);

  async function fetchTranscripts(lectureId: string): Promise<Transcript[]> {
    const { items } = await readData(
      api.GET("/lectures/{id}/transcripts", {
        params: { path: { id: lectureId } },
      }),
    );
    if (saved.has(lectureId)) saved.write(lectureId, items);
    return items;
  }

  return {
    fetch: fetchTranscripts,
    getSaved: saved.read,
    async keep(lectureId) {
      saved.add(lectureId);
      await fetchTranscripts(lectureId).catch((error) =>
        reportUnexpectedError(adapters.errorReporter, error),
      );
    },
    remove: saved.remove,
    searchSaved: (request) => searchSavedTranscripts(saved, request),
    sync: coalesceCalls(async () => {
      for (const lectureId of saved.listPendingLectureIds()) {
        await fetchTranscripts(lectureId).catch((error: unknown) => {
          if (!isPermanentRefusal(error)) throw error;
        });
      }
    }),
  };
}
