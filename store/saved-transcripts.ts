import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import { buildSearchText } from "@/lib/transcripts/search";
import type { Transcript } from "@/lib/transcripts/transcript";

import { createPersistedStore } from "./persisted-store";

export interface SavedTranscripts {
  /** The added lectures whose transcripts are still to be written. */
  listPendingLectureIds(): string[];
  add(lectureId: string): void;
  has(lectureId: string): boolean;
  read(lectureId: string): Transcript[] | undefined;
  /** The search text of each transcript, in the order of `read`. */
  readSearchTexts(lectureId: string): string[];
  write(lectureId: string, transcripts: Transcript[]): void;
  remove(lectureId: string): void;
}

const STORE_NAME = "savedTranscripts";
const VERSION = 1;

/** Each lecture has keys of its own, so that no launch or write parses them all. */
function getStorageKey(lectureId: string, part: "cues" | "search"): string {
  return `${STORE_NAME}.v${VERSION}.${part}.${lectureId}`;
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
      const json = storage.getItem(getStorageKey(lectureId, "cues"));
      return json === null ? undefined : JSON.parse(json);
    },
    readSearchTexts: (lectureId) =>
      JSON.parse(storage.getItem(getStorageKey(lectureId, "search")) ?? "[]"),
    write(lectureId, transcripts) {
      // The cues and their search text must match, also if the app is killed between the writes.
      storage.removeItem(getStorageKey(lectureId, "search"));
      storage.setItem(
        getStorageKey(lectureId, "cues"),
        JSON.stringify(transcripts),
      );
      storage.setItem(
        getStorageKey(lectureId, "search"),
        JSON.stringify(transcripts.map(buildSearchText)),
      );
      index.setState({ statuses: { ...getStatuses(), [lectureId]: "stored" } });
    },
    remove(lectureId) {
      const { [lectureId]: _removed, ...statuses } = getStatuses();
      storage.removeItem(getStorageKey(lectureId, "search"));
      storage.removeItem(getStorageKey(lectureId, "cues"));
      index.setState({ statuses });
    },
  };
}
