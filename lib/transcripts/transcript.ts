import type { Language } from "@/constants/preferences";
import type { Schemas } from "@/lib/api/types";

export type Transcript = Schemas["Transcript"];
export type Cue = Schemas["Cue"];

/** Falls back to the other language when there is no transcript in `language`. */
export function selectTranscript(
  transcripts: Transcript[],
  language: Language,
): Transcript | undefined {
  return (
    transcripts.find((transcript) => transcript.language === language) ??
    transcripts[0]
  );
}

/** The index of the last cue that has started, or -1. `cues` are sorted by `startMs`. */
export function findCurrentCueIndex(cues: Cue[], positionSec: number): number {
  // Rounding keeps a seek to `startMs / 1000` from landing just before the cue.
  const positionMs = Math.round(positionSec * 1000);
  return cues.findLastIndex((cue) => cue.startMs <= positionMs);
}

/** The text of every cue that covers the position; cues may overlap. */
export function getCaptionText(cues: Cue[], positionSec: number): string {
  const positionMs = Math.round(positionSec * 1000);
  return cues
    .filter((cue) => cue.startMs <= positionMs && positionMs < cue.endMs)
    .map((cue) => cue.text)
    .join("\n");
}
