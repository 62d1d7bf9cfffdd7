import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { Transcript } from "@/lib/transcripts/transcript";

import { createPersistedStore } from "./persisted-store";

export interface SavedTranscripts {
  /** The lectures whose transcripts are to be on the device, stored yet or not. */
  listLectureIds(): string[];
  /** The listed lectures that have nothing stored. */
  listPendingLectureIds(): string[];
  add(lectureId: string): void;
  read(lectureId: string): Transcript[] | undefined;
  /** Does nothing for a lecture that was not added. */
  write(lectureId: string, transcripts: Transcript[]): void;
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
  const listLectureIds = (): string[] => Object.keys(getStatuses());

  return {
    listLectureIds,
    listPendingLectureIds: () =>
      listLectureIds().filter((id) => getStatuses()[id] === "pending"),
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
      if (!(lectureId in getStatuses())) return;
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
