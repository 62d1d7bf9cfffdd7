import { useAccount } from "@/hooks/use-account";
import type { Reminder } from "@/lib/focus/reminder";
import type { RecordDraft } from "@/services/sync/synced-collection";

import { useAlertPermissions } from "./use-alert-permissions";

/** Also asks for the notification permission, which an enabled reminder needs. */
export function useSaveReminder(): (draft: RecordDraft<Reminder>) => void {
  const { reminders } = useAccount().focus;
  const { requestNotifications } = useAlertPermissions();

  return (draft) => {
    reminders.save(draft);
    if (draft.enabled) void requestNotifications();
  };
}
