import type { MediaQuality } from "@/lib/player/quality";

export interface SavedCopy {
  status: "playable";
  url: string;
  quality: MediaQuality;
  /** The video player reported an error while it played `url`. */
  reportFailure(): void;
  /** Releases whatever serves `url`. Called once for each opened copy. */
  close(): void;
}

/** Gives the player the lectures that are saved on the device. */
export interface SavedCopySource {
  /** Until `close`, `onUrlChange` receives the new URL whenever the old one stops working. */
  open(
    lectureId: string,
    onUrlChange: (url: string) => void,
  ): Promise<SavedCopy | { status: "expired" | "unavailable" }>;
}
