import type { Unsubscribe } from "@/lib/device/subscription";
import { type Download, getWaitReason } from "@/lib/downloads/download";
import type { DownloadSettingsStore } from "@/store/downloads";

import { runTransfer, type TransferDependencies } from "./transfer";

export interface DownloadQueue {
  start(): void;
  /** Leaves the statuses as a force-quit would. */
  stop(): void;
  /** Resolves when no transfer can write a file any more. */
  waitUntilIdle(): Promise<void>;
}

interface ActiveTransfer {
  lectureId: string;
  controller: AbortController;
}

/**
 * Follows the store, the network and the settings. It runs one transfer at a
 * time, so the first lecture is playable soonest and a weak link stays usable.
 */
export function createDownloadQueue(
  dependencies: TransferDependencies,
  settings: DownloadSettingsStore,
): DownloadQueue {
  const { adapters, records } = dependencies;
  let subscriptions: Unsubscribe[] = [];
  let isRunning = false;
  let active: ActiveTransfer | null = null;
  let completion = Promise.resolve();

  async function startTransfer({ lecture }: Download): Promise<void> {
    const controller = new AbortController();
    active = { lectureId: lecture.id, controller };
    records.update(lecture, { status: "downloading" });
    await runTransfer(dependencies, lecture, controller.signal);
    active = null;
    // A download that was deleted during a write has left that part behind.
    if (isRunning && controller.signal.aborted && !records.get(lecture.id))
      await records.removeOrphanFiles().catch(adapters.errorReporter.report);
    updateQueue();
  }

  function updateQueue(): void {
    if (!isRunning) return;
    const isWaiting = getWaitReason(
      adapters.network.getStatus(),
      settings.getState().isWifiOnly,
    );
    if (active) {
      const download = records.get(active.lectureId);
      if (download?.status !== "downloading") active.controller.abort();
      else if (isWaiting)
        records.update(download.lecture, { status: "queued" });
      return;
    }
    const next = records.list().find(({ status }) => status === "queued");
    if (next && !isWaiting) completion = startTransfer(next);
  }

  return {
    start() {
      records.put(
        records
          .list()
          .filter(({ status }) => status === "downloading")
          .map((download) => ({ ...download, status: "queued" })),
      );
      isRunning = true;
      subscriptions = [records.store, settings, adapters.network].map(
        (source) => source.subscribe(updateQueue),
      );
      updateQueue();
    },
    stop() {
      isRunning = false;
      for (const unsubscribe of subscriptions) unsubscribe();
      active?.controller.abort();
    },
    waitUntilIdle: () => completion,
  };
}
