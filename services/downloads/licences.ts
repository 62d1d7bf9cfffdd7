import { readData } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";
import {
  type Download,
  getDaysLeft,
  isComplete,
} from "@/lib/downloads/download";
import type { AccountContext } from "@/services/account/context";
import type { CatalogueService } from "@/services/catalogue/catalogue-service";
import { coalesceCalls } from "@/services/sync/coalesce-calls";

import type { DownloadRecords } from "./download-records";
import { createLicenceClock, type LicenceClock } from "./licence-clock";

const MAX_RENEWAL_BATCH_SIZE = 500;

export interface Licences {
  clock: LicenceClock;
  /** Each licence carries a new signed URL. */
  request(download: Download, signal: AbortSignal): Promise<Schemas["Licence"]>;
  /** Moves complete downloads between "done" and "expired". */
  applyExpiry(): void;
  /** Also drops the lectures that the user has lost, and queues those whose video was replaced. */
  renewAll(): Promise<void>;
}

export function createLicences(
  context: AccountContext,
  records: DownloadRecords,
  catalogue: CatalogueService,
): Licences {
  const { api } = context;
  const clock = createLicenceClock(context);

  function applyExpiry(): void {
    const timeMs = clock.updateTime();
    records.put(
      records
        .list()
        .filter(isComplete)
        .flatMap((download) => {
          const status = getDaysLeft(download, timeMs) > 0 ? "done" : "expired";
          return status === download.status ? [] : { ...download, status };
        }),
    );
  }

  function applyRenewals(renewals: Schemas["Renewal"][]): void {
    const renewed: Download[] = [];
    const changedCourseIds = new Set<string>();
    for (const { lectureId, status, expiresAt } of renewals) {
      const download = records.get(lectureId);
      // The user may have deleted or restarted it during the request.
      if (!download?.licence || !isComplete(download)) continue;
      const { lecture, licence } = download;
      if (expiresAt) {
        renewed.push({ ...download, licence: { ...licence, expiresAt } });
        continue;
      }
      records.discardFile(
        lecture,
        status === "replaced" ? null : "notEntitled",
      );
      changedCourseIds.add(lecture.courseId);
    }
    records.put(renewed);
    for (const courseId of changedCourseIds)
      void catalogue.refreshAccess(courseId);
  }

  async function renewAll(): Promise<void> {
    const savedLectures = records
      .list()
      .filter(isComplete)
      .flatMap(({ lecture, licence }) =>
        licence ? { lectureId: lecture.id, mediaId: licence.mediaId } : [],
      );
    while (savedLectures.length > 0) {
      const body = { items: savedLectures.splice(0, MAX_RENEWAL_BATCH_SIZE) };
      const { items } = await readData(
        api.POST("/downloads/renewals", { body }),
      );
      clock.setToServerTime();
      applyRenewals(items);
      applyExpiry();
    }
  }

  return {
    clock,
    applyExpiry,
    renewAll: coalesceCalls(renewAll),
    async request({ lecture, quality }, signal) {
      const licence = await readData(
        api.POST("/downloads/{lectureId}/licence", {
          params: { path: { lectureId: lecture.id } },
          body: { quality },
          signal,
        }),
      );
      clock.setToServerTime();
      return licence;
    },
  };
}
