import { millisecondsInDay } from "date-fns/constants";

import type { Schemas } from "@/lib/api/types";
import type { Lecture } from "@/lib/catalogue/course";
import type { NetworkStatus } from "@/lib/device/network";
import type { MediaQuality } from "@/lib/player/quality";

export const DOWNLOAD_QUALITIES: MediaQuality[] = ["sd", "hd", "audio"];

export type DownloadStatus =
  "queued" | "downloading" | "paused" | "done" | "failed" | "expired";

export type DownloadFailure =
  "interrupted" | "corrupt" | "notEntitled" | "limitReached" | "diskFull";

export type WaitReason = "connection" | "wifi";

export type StoredLicence = Pick<
  Schemas["Licence"],
  "mediaId" | "key" | "sha256" | "expiresAt"
>;

export interface Download {
  /** A copy, so that the list shows without the course's cached data. */
  lecture: Lecture;
  quality: MediaQuality;
  status: DownloadStatus;
  /** Set only while `status` is "failed". */
  failure: DownloadFailure | null;
  sizeBytes: number;
  /** The end of the last whole part on disk. */
  bytesDone: number;
  /** Relative to the document directory. */
  localPath: string;
  licence: StoredLicence | null;
  /** Lower numbers download first. */
  sequenceNumber: number;
}

export function isPending({ status }: Download): boolean {
  return status === "queued" || status === "downloading";
}

export function isResumable({ status }: Download): boolean {
  return status === "paused" || status === "failed";
}

/** True when the whole file is on the device, whether or not its licence is valid. */
export function isComplete({ status }: Download): boolean {
  return status === "done" || status === "expired";
}

/** True when saving the lecture would start a download. */
export function isSaveable(download: Download | undefined): boolean {
  return !download || download.status === "failed";
}

export function getFractionDone({ bytesDone, sizeBytes }: Download): number {
  return bytesDone / sizeBytes;
}

/** 0 only once the licence has expired. */
export function getDaysLeft({ licence }: Download, timeMs: number): number {
  if (!licence) return 0;
  const remainingMs = Date.parse(licence.expiresAt) - timeMs;
  return remainingMs > 0
    ? Math.max(Math.round(remainingMs / millisecondsInDay), 1)
    : 0;
}

export function getWaitReason(
  { isOnline, isWifi }: NetworkStatus,
  isWifiOnly: boolean,
): WaitReason | null {
  if (isWifiOnly && !isWifi) return "wifi";
  return isOnline ? null : "connection";
}
