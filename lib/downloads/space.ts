import type { Lecture } from "@/lib/catalogue/course";
import { getLectureSizeBytes, type MediaQuality } from "@/lib/player/quality";

import type { Download } from "./download";

export const DOWNLOAD_LIMIT_BYTES = 5 * 1024 ** 3;
/** Left free, because a full disk also stops the app from storing progress. */
export const DISK_MARGIN_BYTES = 100 * 1024 ** 2;

export interface SpaceShortage {
  reason: "limitReached" | "diskFull";
  missingBytes: number;
}

type Allocation = Pick<Download, "status" | "sizeBytes" | "bytesDone">;

function sumBytes<Item>(
  items: Item[],
  getBytes: (item: Item) => number,
): number {
  return items.reduce((total, item) => total + getBytes(item), 0);
}

export function getTotalSizeBytes(
  lectures: Lecture[],
  quality: MediaQuality,
): number {
  return sumBytes(lectures, (lecture) => getLectureSizeBytes(lecture, quality));
}

/** Counts the whole size of an unfinished download, and only the stored parts of a failed one. */
export function getReservedBytes(downloads: Allocation[]): number {
  return sumBytes(downloads, ({ status, bytesDone, sizeBytes }) =>
    status === "failed" ? bytesDone : sizeBytes,
  );
}

/** Checks whether all of `downloads` can finish. */
export function findSpaceShortage(
  downloads: Allocation[],
  availableBytes: number,
): SpaceShortage | null {
  const reservedBytes = getReservedBytes(downloads);
  const excessBytes = reservedBytes - DOWNLOAD_LIMIT_BYTES;
  if (excessBytes > 0)
    return { reason: "limitReached", missingBytes: excessBytes };

  const storedBytes = sumBytes(downloads, ({ bytesDone }) => bytesDone);
  const missingBytes =
    reservedBytes - storedBytes + DISK_MARGIN_BYTES - availableBytes;
  return missingBytes > 0 ? { reason: "diskFull", missingBytes } : null;
}
