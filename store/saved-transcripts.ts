import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { IndexedTranscript } from "@/lib/transcripts/search";

import { createPersistedStore } from "./persisted-store";

export interface SavedTranscripts {
  /** The added lectures whose transcripts are still to be written. */
  listPendingLectureIds(): string[];
  add(lectureId: string): void;
  has(lectureId: string): boolean;
  read(lectureId: string): IndexedTranscript[] | undefined;
  write(lectureId: string, transcripts: IndexedTranscript[]): void;
  remove(lectureId: string): void;
}

const STORE_NAME = "savedTranscripts";
const VERSION = 1;

/** Each lecture has a key of its own, so that no launch or write parses them all. */
function getStorageKey(lectureId: string): string {
  return `${STORE_NAME}.v${VERSION}.${lectureId}`;
}

export function createSavedTranscripts(
  storage: KeyValueStorage,
): SavedTranscripts {
  const index = createPersistedStore<{
    statuses: Record<string, "pending" | "stored">;
  }>(storage, {
    name: STORE_NAME,
    version: VERSION,
    initialState: { statuses: {} },
  });
  const getStatuses = () => index.getState().statuses;

  return {
    has: (lectureId) => lectureId in getStatuses(),
    listPendingLectureIds: () =>
      Object.keys(getStatuses()).filter(
        (id) => getStatuses()[id] === "pending",
      ),
    add(lectureId) {
      index.setState({
        statuses: { ...getStatuses(), [lectureId]: "pending" },
      });
    },
    read(lectureId) {
      const json = storage.getItem(getStorageKey(lectureId));
      return json === null ? undefined : JSON.parse(json);
    },
    write(lectureId, transcripts) {
      storage.setItem(getStorageKey(lectureId), JSON.stringify(transcripts));
      index.setState({ statuses: { ...getStatuses(), [lectureId]: "stored" } });
    },
    remove(lectureId) {
      const { [lectureId]: _removed, ...statuses } = getStatuses();
      storage.removeItem(getStorageKey(lectureId));
      index.setState({ statuses });
    },
  };
}
