import { hasCourseAccess, type Lecture } from "@/lib/catalogue/course";
import type { CancelTimer } from "@/lib/device/clock";
import type { Unsubscribe } from "@/lib/device/subscription";
import {
  type Download,
  isPending,
  isResumable,
  isSaveable,
} from "@/lib/downloads/download";
import { findSpaceShortage, type SpaceShortage } from "@/lib/downloads/space";
import { getLectureSizeBytes, type MediaQuality } from "@/lib/player/quality";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import { reportUnexpectedError } from "@/services/background-errors";
import type { CatalogueService } from "@/services/catalogue/catalogue-service";
import type { SavedCopySource } from "@/services/player/saved-copy-source";
import type { TranscriptService } from "@/services/transcripts/transcript-service";
import {
  createDownloadSettingsStore,
  type DownloadSettingsStore,
  type DownloadsStore,
} from "@/store/downloads";

import { createDownloadQueue } from "./download-queue";
import { createDownloadRecords } from "./download-records";
import type { LicenceClock } from "./licence-clock";
import { createLicences } from "./licences";
import { createSavedCopies } from "./saved-copies";

const EXPIRY_CHECK_INTERVAL_MS = 10 * 60_000;

export interface DownloadService extends Required<AccountService> {
  store: DownloadsStore;
  settings: DownloadSettingsStore;
  licenceTime: LicenceClock["store"];
  savedCopies: SavedCopySource;
  /** What `enqueue` would return. */
  findShortage(
    lectures: Lecture[],
    quality: MediaQuality,
  ): SpaceShortage | null;
  /** Queues all the lectures that are not saved yet, or none when space is short. */
  enqueue(lectures: Lecture[], quality?: MediaQuality): SpaceShortage | null;
  pause(lectureIds: string[]): void;
  /** Also retries. A download that no longer fits fails with the reason. */
  resume(lectureIds: string[]): void;
  remove(lectureIds: string[]): void;
}

export function createDownloadService(
  context: AccountContext,
  catalogue: CatalogueService,
  transcripts: TranscriptService,
): DownloadService {
  const { adapters, clock } = context;
  const { appState, downloadFiles, errorReporter } = adapters;
  const settings = createDownloadSettingsStore(context.storage);
  const records = createDownloadRecords(context, transcripts);
  const licences = createLicences(context, records, catalogue);
  const queue = createDownloadQueue(
    { adapters, licences, records, onDone: keepOfflineData },
    settings,
  );
  let cancelExpiryCheck: CancelTimer | undefined;
  let unsubscribe: Unsubscribe | undefined;

  /** The player needs the course to open offline. */
  async function cacheCourse(courseId: string): Promise<void> {
    const course = await catalogue.loadCourse(courseId);
    // A licence for a free course enrols the student.
    if (!hasCourseAccess(course)) await catalogue.refreshAccess(courseId);
  }

  function keepOfflineData({ id, courseId }: Lecture): void {
    Promise.all([transcripts.keep(id), cacheCourse(courseId)]).catch((error) =>
      reportUnexpectedError(errorReporter, error),
    );
  }

  function buildDownloads(
    lectures: Lecture[],
    quality: MediaQuality,
  ): Download[] {
    const lastNumber = records.list().at(-1)?.sequenceNumber ?? 0;
    return lectures
      .filter(({ id }) => isSaveable(records.get(id)))
      .map((lecture, index) => {
        const failed = records.get(lecture.id);
        return {
          lecture,
          quality,
          sizeBytes: getLectureSizeBytes(lecture, quality),
          bytesDone: 0,
          localPath: records.createPath(),
          licence: null,
          ...(failed?.quality === quality && failed),
          status: "queued",
          failure: null,
          sequenceNumber: lastNumber + index + 1,
        };
      });
  }

  function findShortageWith(downloads: Download[]): SpaceShortage | null {
    const byLectureId = { ...records.store.getState().byLectureId };
    for (const download of downloads)
      byLectureId[download.lecture.id] = download;
    return findSpaceShortage(
      Object.values(byLectureId),
      downloadFiles.getAvailableBytes(),
    );
  }

  function getDownloads(lectureIds: string[]): Download[] {
    return lectureIds.flatMap((lectureId) => records.get(lectureId) ?? []);
  }

  function resumeDownload(download: Download): void {
    const queued: Download = { ...download, status: "queued", failure: null };
    // A paused download has kept its reservation.
    const shortage = download.status === "failed" && findShortageWith([queued]);
    records.put([
      shortage ? { ...download, failure: shortage.reason } : queued,
    ]);
  }

  function checkExpiry(): void {
    licences.applyExpiry();
    cancelExpiryCheck = clock.startTimer(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
  }

  return {
    store: records.store,
    settings,
    licenceTime: licences.clock.store,
    savedCopies: createSavedCopies(adapters, records, licences),
    findShortage: (lectures, quality) =>
      findShortageWith(buildDownloads(lectures, quality)),
    enqueue(lectures, quality = settings.getState().quality) {
      const downloads = buildDownloads(lectures, quality);
      const shortage = findShortageWith(downloads);
      if (!shortage) records.put(downloads);
      return shortage;
    },
    pause: (lectureIds) =>
      records.put(
        getDownloads(lectureIds)
          .filter(isPending)
          .map((download) => ({ ...download, status: "paused" })),
      ),
    resume: (lectureIds) =>
      getDownloads(lectureIds).filter(isResumable).forEach(resumeDownload),
    remove: records.remove,
    start() {
      checkExpiry();
      unsubscribe = appState.subscribe(licences.applyExpiry);
      queue.start();
      records.removeOrphanFiles().catch(errorReporter.report);
    },
    async sync() {
      const downloads = records.list();
      downloads
        .filter(({ failure }) => failure === "interrupted")
        .forEach(resumeDownload);
      await licences.renewAll();
      const courseIds = downloads.map(({ lecture }) => lecture.courseId);
      await Promise.all([...new Set(courseIds)].map(catalogue.loadCourse));
    },
    stop() {
      queue.stop();
      cancelExpiryCheck?.();
      unsubscribe?.();
    },
    async wipe() {
      await queue.waitUntilIdle();
      records.store.setState({ byLectureId: {} });
      await records.removeOrphanFiles();
    },
  };
}
