import type { DeviceAdapters } from "@/lib/device/adapters";
import type { Session } from "@/services/session/session";

export function defineBackgroundPolling(
  { backgroundTask }: DeviceAdapters,
  session: Session,
): void {
  backgroundTask.define(async () => {
    await session.restored;
    await session.store.getState().account?.notifications.poll();
  });
}
