import type { DeviceAdapters } from "@/lib/device/adapters";

import type { Session } from "./session/session";

/**
 * Covers a forced sign-out, which wipes nothing, and a launch without a session,
 * which follows a sign-out that was interrupted.
 */
export function clearNotificationsAtSignOut(
  { errorReporter, localNotifications }: DeviceAdapters,
  session: Session,
): void {
  async function clearNotifications(): Promise<void> {
    const ids = await localNotifications.listScheduledIds();
    await Promise.all(ids.map((id) => localNotifications.cancel(id)));
    await localNotifications.dismissAll();
  }

  session.store.subscribe(({ status }) => {
    if (status === "signedOut")
      clearNotifications().catch(errorReporter.report);
  });
}
