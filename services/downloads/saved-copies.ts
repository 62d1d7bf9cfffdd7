import type { DeviceAdapters } from "@/lib/device/adapters";
import type { PlaybackUrl } from "@/lib/device/download-playback";
import type { Download, StoredLicence } from "@/lib/downloads/download";
import { CorruptFileError } from "@/lib/downloads/encrypted-file";
import { reportUnexpectedError } from "@/services/background-errors";
import type {
  SavedCopy,
  SavedCopySource,
} from "@/services/player/saved-copy-source";

import type { DownloadRecords } from "./download-records";
import type { Licences } from "./licences";

export function createSavedCopies(
  adapters: DeviceAdapters,
  records: DownloadRecords,
  licences: Licences,
): SavedCopySource {
  const { appState, downloadFiles, downloadPlayback, errorReporter, network } =
    adapters;

  async function openCopy(
    { lecture, localPath, quality, sizeBytes }: Download,
    { key, sha256 }: StoredLicence,
    onUrlChange: (url: string) => void,
  ): Promise<SavedCopy | null> {
    // The user can delete the download, or save it again, while it plays.
    const isCurrent = (): boolean =>
      records.get(lecture.id)?.localPath === localPath;
    let playbackUrls: PlaybackUrl[] = [];
    let isClosed = false;

    function markCorrupt(): void {
      if (isCurrent()) records.discardFile(lecture, "corrupt");
    }

    function handleError(error: unknown): void {
      if (error instanceof CorruptFileError) markCorrupt();
      else if (isCurrent()) errorReporter.report(error);
    }

    async function openUrl(): Promise<PlaybackUrl | void> {
      if ((await downloadFiles.getSizeBytes(localPath)) !== sizeBytes)
        return markCorrupt();
      return downloadPlayback
        .open({ path: localPath, key, onError: handleError })
        .catch(handleError);
    }

    /** iOS reclaims a suspended app's listening socket. */
    async function replaceUrl(): Promise<void> {
      const next = await openUrl();
      if (!next) return;
      if (isClosed) return next.close();
      // The player reads the previous URL until it has swapped its source.
      const [previous, ...older] = playbackUrls;
      for (const playbackUrl of older) playbackUrl.close();
      playbackUrls = [next, previous];
      onUrlChange(next.url);
    }

    /** A player also fails for other reasons, so only a changed file is discarded. */
    async function verifyFile(): Promise<void> {
      const isIntact =
        (await downloadFiles.getSizeBytes(localPath)) === sizeBytes &&
        (await downloadFiles.computeSha256(localPath)) === sha256;
      if (!isIntact) markCorrupt();
    }

    const first = await openUrl();
    if (!first) return null;
    playbackUrls = [first];
    const unsubscribe = appState.subscribe((isActive) => {
      if (isActive) replaceUrl().catch(handleError);
    });

    return {
      status: "playable",
      url: first.url,
      quality,
      reportFailure: () => void verifyFile().catch(handleError),
      close() {
        isClosed = true;
        unsubscribe();
        for (const playbackUrl of playbackUrls) playbackUrl.close();
      },
    };
  }

  return {
    async open(lectureId, onUrlChange) {
      licences.applyExpiry();
      const isExpired = records.get(lectureId)?.status === "expired";
      if (isExpired && network.getStatus().isOnline) {
        await licences
          .renewAll()
          .catch((error) => reportUnexpectedError(errorReporter, error));
      }

      const download = records.get(lectureId);
      if (download?.status === "expired") return { status: "expired" };
      const copy =
        download?.status === "done" && download.licence
          ? await openCopy(download, download.licence, onUrlChange)
          : null;
      return copy ?? { status: "unavailable" };
    },
  };
}
