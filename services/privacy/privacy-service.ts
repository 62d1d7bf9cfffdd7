import { readData } from "@/lib/api/client";
import { getLocalDate } from "@/lib/calendar/local-date";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import type { ProfileService } from "@/services/profile/profile-service";

export interface PrivacyService extends AccountService {
  shareExport(): Promise<void>;
  /** The server revokes every device, so the caller then wipes the account. */
  requestDeletion(): Promise<void>;
  withdrawDeletion(): Promise<void>;
}

export function createPrivacyService(
  { adapters, api, clock, outbox }: AccountContext,
  profile: ProfileService,
): PrivacyService {
  return {
    async shareExport() {
      await outbox.flush();
      const content = await readData(
        api.GET("/me/export", { parseAs: "text" }),
      );
      const date = getLocalDate(clock.getTimeMs());
      await adapters.fileSharing.shareJson(`mudarraj-${date}.json`, content);
    },
    async requestDeletion() {
      // A user who withdraws the request finds their latest changes.
      await outbox.flush();
      await api.DELETE("/me");
    },
    async withdrawDeletion() {
      const user = await readData(api.DELETE("/me/deletion"));
      profile.store.setState({ user });
    },
    start: () => adapters.fileSharing.deleteTemporaryFiles(),
  };
}
