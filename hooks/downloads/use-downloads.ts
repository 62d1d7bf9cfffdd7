// Only useDownload follows progress, so a finished part re-renders one row.
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useAccount } from "@/hooks/use-account";
import { useNetwork } from "@/hooks/use-network";
import type { Lecture } from "@/lib/catalogue/course";
import {
  type Download,
  getWaitReason,
  isSaveable,
  type WaitReason,
} from "@/lib/downloads/download";
import { getReservedBytes } from "@/lib/downloads/space";
import {
  type DownloadSettings,
  type DownloadsState,
  selectDownloads,
} from "@/store/downloads";

function useDownloadsState<Result>(
  select: (state: DownloadsState) => Result,
): Result {
  return useStore(useAccount().downloads.store, useShallow(select));
}

export function useDownload(lectureId: string): Download | undefined {
  return useDownloadsState(({ byLectureId }) => byLectureId[lectureId]);
}

export function useDownloadCount(): number {
  return useDownloadsState(
    ({ byLectureId }) => Object.keys(byLectureId).length,
  );
}

/** The lectures of the downloads that match, in queue order. */
export function useDownloadLectures(
  matches: (download: Download) => boolean = () => true,
): Lecture[] {
  return useDownloadsState((state) =>
    selectDownloads(state)
      .filter(matches)
      .map(({ lecture }) => lecture),
  );
}

export function useSaveableLectures(lectures: Lecture[]): Lecture[] {
  return useDownloadsState(({ byLectureId }) =>
    lectures.filter(({ id }) => isSaveable(byLectureId[id])),
  );
}

/** Of all downloads when `lectures` is omitted. */
export function useReservedBytes(lectures?: Lecture[]): number {
  return useDownloadsState(({ byLectureId }) =>
    getReservedBytes(
      lectures?.flatMap(({ id }) => byLectureId[id] ?? []) ??
        Object.values(byLectureId),
    ),
  );
}

export function useDownloadSettings(): DownloadSettings {
  return useStore(useAccount().downloads.settings);
}

/** Why the queue cannot run now, or null. */
export function useWaitReason(): WaitReason | null {
  return getWaitReason(useNetwork(), useDownloadSettings().isWifiOnly);
}
