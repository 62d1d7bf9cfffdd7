import type { StoreApi } from "zustand/vanilla";

import { readData } from "@/lib/api/client";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import { createPersistedStore } from "@/store/persisted-store";

export const PASSKEYS_KEY = ["account", "passkeys"] as const;

export interface PasskeyService extends AccountService {
  /** Set by a code sign-in, and cleared when the offer of a passkey is answered. */
  offer: StoreApi<{ isPending: boolean }>;
  /** Resolves with false when the user cancels the system's prompt. */
  register(): Promise<boolean>;
  remove(passkeyId: string): Promise<void>;
}

export function createPasskeyService({
  adapters,
  api,
  queryClient,
  storage,
}: AccountContext): PasskeyService {
  const refreshList = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY });

  return {
    offer: createPersistedStore(storage, {
      name: "passkeyOffer",
      version: 1,
      initialState: { isPending: false },
    }),
    async register() {
      const options = await readData(
        api.POST("/auth/passkey/registration-options"),
      );
      const credential = await adapters.passkeys.create(options);
      if (!credential) return false;
      const body = { credential, deviceName: adapters.deviceInfo.getName() };
      await api.POST("/auth/passkey/register", { body });
      await refreshList();
      return true;
    },
    async remove(id) {
      await api
        .DELETE("/me/passkeys/{id}", { params: { path: { id } } })
        .finally(refreshList);
    },
  };
}
