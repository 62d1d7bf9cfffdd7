import { readData } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import type { StreamQuality } from "@/lib/player/quality";
import type { AccountContext } from "@/services/account/context";
import { reportUnexpectedError } from "@/services/background-errors";
import type { PlaybackFailure } from "@/store/playback";

import type { SavedCopy, SavedCopySource } from "./saved-copy-source";

const RENEWAL_MARGIN_MS = 5 * 60_000;

export interface MediaSource {
  url: string;
  /** The server time from which a signed URL needs renewal. Infinite for a saved copy. */
  renewalTimeMs: number;
  savedCopy?: SavedCopy;
}

export interface SourceRequest {
  lectureId: string;
  quality: StreamQuality;
  /** Streams although a copy is saved. Ignored offline. */
  prefersStream: boolean;
  onSavedUrlChange(url: string): void;
}

/** Never rejects. The caller closes the `savedCopy` of the result. */
export type SourceResolver = (
  request: SourceRequest,
) => Promise<MediaSource | { failure: PlaybackFailure }>;

export function createSourceResolver(
  { adapters, api }: Pick<AccountContext, "adapters" | "api">,
  savedCopies: SavedCopySource,
): SourceResolver {
  const isOnline = (): boolean => adapters.network.getStatus().isOnline;

  async function requestStream({
    lectureId,
    quality,
  }: SourceRequest): ReturnType<SourceResolver> {
    try {
      const { url, expiresAt } = await readData(
        api.GET("/lectures/{id}/media", {
          params: { path: { id: lectureId }, query: { quality } },
        }),
      );
      return { url, renewalTimeMs: Date.parse(expiresAt) - RENEWAL_MARGIN_MS };
    } catch (error) {
      reportUnexpectedError(adapters.errorReporter, error);
      if (error instanceof ApiError && error.status === 403)
        return { failure: "locked" };
      return { failure: isOnline() ? "error" : "offline" };
    }
  }

  return async function resolveSource(request) {
    if (request.prefersStream && isOnline()) return requestStream(request);

    const savedCopy = await savedCopies
      .open(request.lectureId, request.onSavedUrlChange)
      .catch((error: unknown) =>
        reportUnexpectedError(adapters.errorReporter, error),
      );
    if (savedCopy?.status === "playable")
      return { url: savedCopy.url, renewalTimeMs: Infinity, savedCopy };
    if (isOnline()) return requestStream(request);
    return {
      failure: savedCopy?.status === "expired" ? "licenceExpired" : "offline",
    };
  };
}
