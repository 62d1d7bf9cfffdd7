import type { StoreApi } from "zustand/vanilla";

import { readData } from "@/lib/api/client";
import type { User, UserChanges } from "@/lib/api/types";
import type { Unsubscribe } from "@/lib/device/subscription";
import type {
  AccountContext,
  AccountService,
} from "@/services/account/context";
import { reportUnexpectedError } from "@/services/background-errors";
import { coalesceCalls } from "@/services/sync/coalesce-calls";
import { createPersistedStore } from "@/store/persisted-store";

export interface ProfileService extends AccountService {
  /** A store and not a query, because routing needs the user before any request. */
  store: StoreApi<{ user: User }>;
  getUser(): User;
  update(changes: UserChanges): Promise<User>;
  sync(): Promise<void>;
}

export function createProfileService(
  { adapters, api, preferences, storage }: AccountContext,
  initialUser: User,
): ProfileService {
  const store = createPersistedStore(storage, {
    name: "profile",
    version: 1,
    initialState: { user: initialUser },
  });
  const getUser = (): User => store.getState().user;
  let unsubscribe: Unsubscribe | undefined;

  const sync = coalesceCalls(async () => {
    const userBefore = getUser();
    const { language } = preferences.getState();
    // The server writes mail and notifications in the account's locale.
    const user = await readData(
      language && language !== userBefore.locale
        ? api.PATCH("/me", { body: { locale: language } })
        : api.GET("/me"),
    );
    // An update that ended meanwhile is newer than this response.
    if (getUser() === userBefore) store.setState({ user });
  });

  return {
    store,
    getUser,
    sync,
    async update(changes) {
      const user = await readData(api.PATCH("/me", { body: changes }));
      store.setState({ user });
      return user;
    },
    start() {
      unsubscribe = preferences.subscribe((current, previous) => {
        if (current.language === previous.language) return;
        sync().catch((error) =>
          reportUnexpectedError(adapters.errorReporter, error),
        );
      });
    },
    stop: () => unsubscribe?.(),
  };
}
