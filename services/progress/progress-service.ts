import { readData } from "@/lib/api/client";
import {
  applyPlaybackReport,
  isSameProgress,
  type LectureProgress,
  mergeProgress,
  type PlaybackReport,
} from "@/lib/progress/lecture-progress";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import { coalesceCalls } from "@/services/sync/coalesce-calls";
import { createProgressStore, type ProgressStore } from "@/store/progress";

export interface ProgressService extends AccountService {
  store: ProgressStore;
  get(lectureId: string): LectureProgress | undefined;
  /** Stores the report at once and sends it when the server can be reached. */
  record(report: PlaybackReport): void;
  /** Pulls what other devices have reported. */
  sync(): Promise<void>;
}

export function createProgressService({
  api,
  clock,
  outbox,
  storage,
}: AccountContext): ProgressService {
  const store = createProgressStore(storage);

  function getProgress(lectureId: string): LectureProgress | undefined {
    return store.getState().byLectureId[lectureId];
  }

  function storeRows(rows: LectureProgress[]): void {
    const changedRows = rows.filter(
      (row) => !isSameProgress(row, getProgress(row.lectureId)),
    );
    if (changedRows.length === 0) return;
    const byLectureId = { ...store.getState().byLectureId };
    for (const row of changedRows) byLectureId[row.lectureId] = row;
    store.setState({ byLectureId });
  }

  function mergeWithStored(row: LectureProgress): LectureProgress {
    return mergeProgress(getProgress(row.lectureId) ?? row, row);
  }

  const queue = outbox.register<LectureProgress>("progress", {
    async send(rows) {
      const items = rows.map(({ courseId, ...item }) => item);
      const merged = await readData(api.PUT("/progress", { body: { items } }));
      const sentTimes = new Map(
        rows.map((row) => [row.lectureId, row.updatedAt]),
      );
      storeRows(
        merged.items.map((row) =>
          // The server's row replaces the one sent, whose future time it may have clamped.
          getProgress(row.lectureId)?.updatedAt === sentTimes.get(row.lectureId)
            ? row
            : mergeWithStored(row),
        ),
      );
    },
  });

  async function pullChanges(): Promise<void> {
    const { receivedSince } = store.getState();
    let nextReceivedSince: string | undefined;
    let cursor: string | undefined;
    do {
      const query = { cursor, receivedSince };
      const page = await readData(api.GET("/progress", { params: { query } }));
      storeRows(page.items.map(mergeWithStored));
      // A row of the first page can change while the others load.
      nextReceivedSince ??= page.nextReceivedSince;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    store.setState({ receivedSince: nextReceivedSince });
  }

  return {
    store,
    get: getProgress,
    record(report) {
      const previous = getProgress(report.lectureId);
      const updatedAt = clock.createTimestamp(previous?.updatedAt);
      const row = applyPlaybackReport(previous, report, updatedAt);
      queue.enqueue(row.lectureId, row);
      storeRows([row]);
    },
    sync: coalesceCalls(pullChanges),
  };
}
