import type { StoreApi } from "zustand/vanilla";

import type { Language } from "@/constants/preferences";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { StreamQuality } from "@/lib/player/quality";

import { createPersistedStore } from "./persisted-store";

/** Choices that carry over from one lecture to the next. */
export interface PlayerSettings {
  rate: number;
  quality: StreamQuality;
  showsCaptions: boolean;
  /** For captions and the transcript. Null follows the app's language. */
  transcriptLanguage: Language | null;
}

export type PlayerSettingsStore = StoreApi<PlayerSettings>;

export function createPlayerSettingsStore(
  storage: KeyValueStorage,
): PlayerSettingsStore {
  return createPersistedStore<PlayerSettings>(storage, {
    name: "playerSettings",
    version: 1,
    initialState: {
      rate: 1,
      quality: "auto",
      showsCaptions: false,
      transcriptLanguage: null,
    },
  });
}
