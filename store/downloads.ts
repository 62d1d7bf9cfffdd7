import type { StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { Download } from "@/lib/downloads/download";
import type { MediaQuality } from "@/lib/player/quality";

import { createPersistedStore } from "./persisted-store";

export interface DownloadsState {
  byLectureId: Record<string, Download>;
}

export interface DownloadSettings {
  quality: MediaQuality;
  isWifiOnly: boolean;
}

export type DownloadsStore = StoreApi<DownloadsState>;
export type DownloadSettingsStore = StoreApi<DownloadSettings>;

/** Holds content keys, so `storage` must be encrypted. */
export function createDownloadsStore(storage: KeyValueStorage): DownloadsStore {
  return createPersistedStore<DownloadsState>(storage, {
    name: "downloads",
    version: 1,
    initialState: { byLectureId: {} },
    partitionedField: "byLectureId",
  });
}

export function createDownloadSettingsStore(
  storage: KeyValueStorage,
): DownloadSettingsStore {
  return createPersistedStore<DownloadSettings>(storage, {
    name: "downloadSettings",
    version: 1,
    initialState: { quality: "sd", isWifiOnly: true },
  });
}

/** In queue order. */
export function selectDownloads({ byLectureId }: DownloadsState): Download[] {
  return Object.values(byLectureId).sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}
