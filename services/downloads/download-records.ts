import type { Lecture } from "@/lib/catalogue/course";
import type { Download, DownloadFailure } from "@/lib/downloads/download";
import type { AccountContext } from "@/services/account/context";
import type { TranscriptService } from "@/services/transcripts/transcript-service";
import {
  createDownloadsStore,
  type DownloadsStore,
  selectDownloads,
} from "@/store/downloads";

/** The stored downloads and the files and transcripts that belong to them. */
export interface DownloadRecords {
  store: DownloadsStore;
  get(lectureId: string): Download | undefined;
  /** In queue order. */
  list(): Download[];
  /** A path that no download has had, so a late write or removal cannot reach a newer file. */
  createPath(): string;
  /** Writes the store once, and deletes the files that it no longer refers to. */
  put(downloads: Download[]): void;
  /** Ignores a lecture that has no download. */
  update(lecture: Lecture, changes: Partial<Download>): void;
  /** Deletes the file, its key and the transcripts. The download fails with `failure`, or is queued without one. */
  discardFile(lecture: Lecture, failure: DownloadFailure | null): void;
  remove(lectureIds: string[]): void;
  /** Deletes the files that no download refers to, such as those left by a force-quit. */
  removeOrphanFiles(): Promise<void>;
}

export function createDownloadRecords(
  { adapters, storage, userId }: AccountContext,
  transcripts: TranscriptService,
): DownloadRecords {
  const { downloadFiles, errorReporter, random } = adapters;
  const store = createDownloadsStore(storage);
  const directory = `downloads/${userId}`;

  const get: DownloadRecords["get"] = (lectureId) =>
    store.getState().byLectureId[lectureId];
  const list = (): Download[] => selectDownloads(store.getState());
  const createPath = (): string => `${directory}/${random.createId()}.enc`;

  async function removeUnreferencedFiles(paths: string[]): Promise<void> {
    const usedPaths = new Set(list().map(({ localPath }) => localPath));
    await Promise.all(
      paths.filter((path) => !usedPaths.has(path)).map(downloadFiles.remove),
    );
  }

  function applyChanges(changes: [string, Download | null][]): void {
    if (changes.length === 0) return;
    const byLectureId = { ...store.getState().byLectureId };
    const previousPaths = changes.flatMap(([id]) => get(id)?.localPath ?? []);
    for (const [lectureId, download] of changes) {
      if (download) byLectureId[lectureId] = download;
      else delete byLectureId[lectureId];
    }
    store.setState({ byLectureId });
    removeUnreferencedFiles(previousPaths).catch(errorReporter.report);
  }

  function update({ id }: Lecture, changes: Partial<Download>): void {
    const download = get(id);
    if (download) applyChanges([[id, { ...download, ...changes }]]);
  }

  return {
    store,
    get,
    list,
    createPath,
    update,
    put: (downloads) =>
      applyChanges(
        downloads.map((download) => [download.lecture.id, download]),
      ),
    discardFile(lecture, failure) {
      transcripts.remove(lecture.id);
      update(lecture, {
        status: failure ? "failed" : "queued",
        failure,
        bytesDone: 0,
        licence: null,
        localPath: createPath(),
      });
    },
    remove(lectureIds) {
      for (const lectureId of lectureIds) transcripts.remove(lectureId);
      applyChanges(lectureIds.map((id) => [id, null]));
    },
    removeOrphanFiles: async () =>
      removeUnreferencedFiles(await downloadFiles.listPaths(directory)),
  };
}
