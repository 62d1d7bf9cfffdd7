import { createFakeAdapters } from "@/dev/fakes/fake-adapters";
import { createMemoryStorage } from "@/dev/fakes/fake-storage";
import { createServices } from "@/services/create-services";

import { registerCleanup } from "../jest/cleanup";
import { createAccount, server } from "../jest/server";
import { RequestRules } from "../request-rules";
import { interceptFetch } from "../screens/intercept-fetch";
import type { Account } from "../server/account";

export type TestDevice = Awaited<ReturnType<typeof launchServices>>;

/**
 * Starts the app's services, without React, on a new device against the
 * worker's server. Only the latest device's request rules apply.
 */
export async function launchServices(user?: Account) {
  const backingStorage = createMemoryStorage();
  const adapters = createFakeAdapters({
    apiBaseUrl: await server.getUrl(),
    backingStorage,
  });
  const requests = new RequestRules();
  interceptFetch(requests);
  let services = createServices(adapters);
  registerCleanup(async () => {
    services.stop();
    await requests.waitUntilIdle();
  });

  function getAccount() {
    const { account } = services.session.store.getState();
    if (!account) throw new Error("The device is signed out");
    return account;
  }

  async function signIn(nextUser: Account) {
    await services.session.signIn(await nextUser.createSession());
    await getAccount().sync();
  }

  function setOnline(isOnline: boolean) {
    requests.isOffline = !isOnline;
    adapters.network.setStatus({ isOnline });
  }

  const firstUser = user ?? (await createAccount());
  await signIn(firstUser);

  return {
    adapters,
    backingStorage,
    requests,
    user: firstUser,
    signIn,
    get services() {
      return services;
    },
    get account() {
      return getAccount();
    },
    get sessionState() {
      return services.session.store.getState();
    },
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    /** Force-quits the app and starts it with the same storage. */
    async relaunch() {
      services.stop();
      services = createServices(adapters);
      await services.session.restored;
    },
  };
}
