import { readData } from "@/lib/api/client";
import { isPermanentRefusal } from "@/lib/api/errors";
import { getLocalDate } from "@/lib/calendar/local-date";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import type { ProfileService } from "@/services/profile/profile-service";
import { createMutex } from "@/services/sync/mutex";
import { createPersistedStore } from "@/store/persisted-store";

export interface PrivacyService extends AccountService {
  shareExport(): Promise<void>;
  /** The server revokes every device, so the caller then wipes the account. */
  requestDeletion(): Promise<void>;
  /** True while a revoked session means that a deletion request succeeded. Survives a restart. */
  isDeletionRequestSent(): boolean;
  withdrawDeletion(): Promise<void>;
}

export function createPrivacyService(
  { adapters, api, clock, outbox, storage }: AccountContext,
  profile: ProfileService,
): PrivacyService {
  const store = createPersistedStore(storage, {
    name: "deletionRequest",
    version: 1,
    initialState: { isSent: false },
  });
  const runExclusive = createMutex();

  /** Rejects if the device is revoked. Otherwise no deletion request has succeeded. */
  async function verifySession(): Promise<void> {
    await profile.sync();
    store.setState({ isSent: false });
  }

  async function requestDeletion(): Promise<void> {
    // A user who withdraws the request finds their latest changes.
    await outbox.flush();
    await verifySession();
    store.setState({ isSent: true });
    await api.DELETE("/me").catch((error: unknown) => {
      if (isPermanentRefusal(error)) store.setState({ isSent: false });
      throw error;
    });
  }

  return {
    async shareExport() {
      await outbox.flush();
      const content = await readData(
        api.GET("/me/export", { parseAs: "text" }),
      );
      const date = getLocalDate(clock.getTimeMs());
      await adapters.fileSharing.shareJson(`mudarraj-${date}.json`, content);
    },
    requestDeletion: () => runExclusive(requestDeletion),
    isDeletionRequestSent: () => store.getState().isSent,
    async sync() {
      if (store.getState().isSent) await runExclusive(verifySession);
    },
    async withdrawDeletion() {
      const user = await readData(api.DELETE("/me/deletion"));
      profile.store.setState({ user });
    },
    start: () => adapters.fileSharing.deleteTemporaryFiles(),
  };
}
