import { ApiError, isPermanentRefusal } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import type { Lecture } from "@/lib/catalogue/course";
import type { DeviceAdapters } from "@/lib/device/adapters";
import type { Download, DownloadFailure } from "@/lib/downloads/download";
import {
  fetchPart,
  getNextPartBytes,
  MIN_PART_BYTES,
  PartLengthError,
} from "@/lib/downloads/parts";
import { findSpaceShortage } from "@/lib/downloads/space";

import type { DownloadRecords } from "./download-records";
import type { Licences } from "./licences";

/** Between attempts that store no part. The first is 0 because an expired URL needs no wait. */
export const RETRY_DELAYS_MS = [0, 2000, 5000, 15_000, 30_000];

export interface TransferDependencies {
  adapters: DeviceAdapters;
  licences: Licences;
  records: DownloadRecords;
  onDone(lecture: Lecture): void;
}

/**
 * Takes a download to "done" or "failed", and never rejects. Once `signal` is
 * aborted it changes nothing, because whoever aborts it owns the status.
 */
export async function runTransfer(
  { adapters, licences, records, onDone }: TransferDependencies,
  lecture: Lecture,
  signal: AbortSignal,
): Promise<void> {
  const { clock, downloadFiles, errorReporter } = adapters;
  let failedAttemptCount = 0;

  /** Call after each await: it throws if the transfer was aborted meanwhile. */
  function requireDownload(): Download {
    const download = records.get(lecture.id);
    if (download && !signal.aborted) return download;
    throw new Error(`The transfer of lecture ${lecture.id} was aborted`);
  }

  function markFailed(failure: DownloadFailure): void {
    records.update(lecture, { status: "failed", failure });
  }

  /** Keeps the stored parts only if they belong to the licence's file and are still on disk. */
  async function storeLicence(licence: Schemas["Licence"]): Promise<void> {
    const { mediaId, key, sha256, expiresAt, sizeBytes } = licence;
    const fileSize = await downloadFiles.getSizeBytes(
      requireDownload().localPath,
    );
    const download = requireDownload();
    const isSameFile = download.licence?.sha256 === sha256;
    records.update(lecture, {
      licence: { mediaId, key, sha256, expiresAt },
      sizeBytes,
      bytesDone: isSameFile ? Math.min(download.bytesDone, fileSize) : 0,
      localPath: isSameFile ? download.localPath : records.createPath(),
    });
  }

  /** Queued downloads are left out, so that a disk with room for this one lets it finish. */
  function findShortageReason(): DownloadFailure | undefined {
    const downloads = records.list();
    const shortage =
      findSpaceShortage(downloads, Infinity) ??
      findSpaceShortage([requireDownload()], downloadFiles.getAvailableBytes());
    return shortage?.reason;
  }

  async function downloadPart(url: string, partBytes: number): Promise<void> {
    const { bytesDone: start, localPath, sizeBytes } = requireDownload();
    const end = Math.min(start + partBytes, sizeBytes);
    const part = await fetchPart(url, { start, end }, { clock, signal });
    requireDownload();
    await downloadFiles.write(localPath, start, part);
    requireDownload();
    records.update(lecture, { bytesDone: end });
    failedAttemptCount = 0;
  }

  async function verifyFile(expectedSha256: string): Promise<void> {
    const { localPath } = requireDownload();
    const sha256 = await downloadFiles.computeSha256(localPath);
    requireDownload();
    if (sha256 !== expectedSha256)
      return records.discardFile(lecture, "corrupt");
    records.update(lecture, { status: "done" });
    onDone(lecture);
  }

  async function runAttempt(): Promise<void> {
    const licence = await licences
      .request(requireDownload(), signal)
      .catch((error: unknown) => {
        if (!isPermanentRefusal(error)) throw error;
      });
    requireDownload();
    if (!licence) return records.discardFile(lecture, "notEntitled");
    await storeLicence(licence);

    let partBytes = MIN_PART_BYTES;
    while (requireDownload().bytesDone < licence.sizeBytes) {
      const shortageReason = findShortageReason();
      if (shortageReason) return markFailed(shortageReason);
      const startMs = clock.getMonotonicMs();
      await downloadPart(licence.url, partBytes);
      partBytes = getNextPartBytes(partBytes, clock.getMonotonicMs() - startMs);
    }
    await verifyFile(licence.sha256);
  }

  function waitUnlessAborted(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(finishWait, delayMs);
      function finishWait(): void {
        cancelTimer();
        signal.removeEventListener("abort", finishWait);
        resolve();
      }
      signal.addEventListener("abort", finishWait);
    });
  }

  while (!signal.aborted) {
    try {
      return await runAttempt();
    } catch (error) {
      if (signal.aborted) return;
      const isTransient = error instanceof ApiError;
      if (!isTransient && !(error instanceof PartLengthError))
        errorReporter.report(error);
      if (!isTransient || failedAttemptCount === RETRY_DELAYS_MS.length)
        return markFailed("interrupted");
      await waitUnlessAborted(RETRY_DELAYS_MS[failedAttemptCount++]);
    }
  }
}
