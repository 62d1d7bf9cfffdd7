import type { Schemas } from "@/lib/api/types";

export const STREAM_QUALITIES = ["auto", "hd", "sd", "low", "audio"] as const;

export type StreamQuality = (typeof STREAM_QUALITIES)[number];

/** A quality that can be saved, and whose size is known. */
export type MediaQuality = Exclude<StreamQuality, "auto" | "low">;

/** A row of the quality sheet: a stream, or the copy on the device. */
export type QualityChoice = StreamQuality | "saved";

const SIZE_FIELDS = {
  sd: "sizeSdBytes",
  hd: "sizeHdBytes",
  audio: "sizeAudioBytes",
} as const;

export function isAboveLowQuality(choice: QualityChoice): boolean {
  return choice === "auto" || choice === "hd" || choice === "sd";
}

export function getLectureSizeBytes(
  lecture: Schemas["LectureSummary"],
  quality: MediaQuality,
): number {
  return lecture[SIZE_FIELDS[quality]];
}
