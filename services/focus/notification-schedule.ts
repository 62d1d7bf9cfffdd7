import type { DeviceAdapters } from "@/lib/device/adapters";
import type { ScheduledNotification } from "@/lib/device/local-notifications";
import { coalesceCalls } from "@/services/sync/coalesce-calls";

interface ScheduleOptions {
  idPrefix: string;
  buildNotifications(): ScheduledNotification[];
  isStopped(): boolean;
}

/**
 * Returns a function that makes the system's schedule, for the ids that start
 * with `idPrefix`, equal to the result of `buildNotifications`. It never rejects.
 */
export function createScheduleReconciler(
  { errorReporter, localNotifications }: DeviceAdapters,
  { idPrefix, buildNotifications, isStopped }: ScheduleOptions,
): () => Promise<void> {
  async function reconcileSchedule(): Promise<void> {
    const [permission, scheduledIds] = await Promise.all([
      localNotifications.getPermission(),
      localNotifications.listScheduledIds(),
    ]);
    if (isStopped()) return;
    const expected = permission === "granted" ? buildNotifications() : [];
    const expectedIds = new Set(expected.map(({ id }) => id));
    const obsoleteIds = scheduledIds.filter(
      (id) => id.startsWith(idPrefix) && !expectedIds.has(id),
    );
    await Promise.all(obsoleteIds.map((id) => localNotifications.cancel(id)));
    if (isStopped()) return;
    // Listed ids are scheduled again: their text can be in another language, and
    // Android still lists the ones whose alarms a force-stop removed.
    await Promise.all(
      expected.map((item) => localNotifications.schedule(item)),
    );
  }

  return coalesceCalls(() => reconcileSchedule().catch(errorReporter.report));
}
